html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root,
.stage,
.phone {
  display: flex;
}

.stage {
  flex: 1;
  height: 100%;
  align-items: center;
  justify-content: center;
  gap: 40px;
}

.phone {
  position: relative;
  width: 100%;
  height: 100%;
  overflow: clip;
}

.panel {
  position: fixed;
  inset: 0;
  z-index: 10;
  display: none;
  padding: 20px;
  overflow-y: auto;
  background: #1c1c1c;
  color: #ffffff;
  font:
    14px/20px Onest_400Regular,
    sans-serif;
}

.panel:target {
  display: block;
}

.panel h2 {
  margin: 0;
  font:
    17px/24px Unbounded_600SemiBold,
    sans-serif;
}

.panel h3 {
  margin: 16px 0 6px;
  color: #ff7a1a;
  font:
    14px/20px Onest_600SemiBold,
    sans-serif;
}

.panel p {
  margin: 4px 0;
  color: #b6b6b6;
}

.panel label,
.panel .row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 4px;
  margin-top: 4px;
}

.panel :is(button, select, a) {
  padding: 6px 8px;
  border: 0;
  border-radius: 10px;
  background: #2e2e2e;
  color: inherit;
  font: inherit;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}

.panel :is(button, a) {
  flex: 1;
  text-align: center;
}

.panel :is(button, a):hover {
  background: #3a2414;
}

.panel :is(select, input) {
  width: 58%;
}

@media (min-width: 860px) {
  .stage {
    background: #0a0a0a;
  }

  .phone {
    width: 390px;
    height: min(844px, 100% - 40px);
    border-radius: 32px;
    box-shadow: 0 0 0 8px #222222;
  }

  .panel {
    position: static;
    display: block;
    box-sizing: border-box;
    width: 400px;
    max-height: min(860px, 100% - 24px);
    border-radius: 30px;
  }

  .panel .close {
    display: none;
  }
}
