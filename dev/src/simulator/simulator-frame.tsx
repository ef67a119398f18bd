import "./simulator.css";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { typeScale } from "@/shared/theme";
import { CameraSection, FieldSection } from "./device-sections";
import { PhoneSection, StoreSection } from "./phone-sections";
import { simulator } from "./simulator";

/** Stands in for the phone's text size setting. */
function TextScaleStyle(): ReactNode {
  const textScale = useStore(simulator.phone, (state) => state.textScale);
  const rules = Object.entries(typeScale).map(([name, { size, lineHeight, maxScale }]) => {
    const scale = Math.min(textScale, maxScale);
    return `.phone .text-${name} { font-size: ${size * scale}px; line-height: ${lineHeight * scale}px }`;
  });
  return <style>{rules.join("\n")}</style>;
}

function ActivityLine(): ReactNode {
  const activity = useStore(simulator.activity);
  const describeCount = (count: number): string => (count > 0 ? "on" : "off");
  return (
    <p>
      GPS {describeCount(activity.gpsWatchCount)} · compass{" "}
      {describeCount(activity.compassWatchCount)} · wake lock{" "}
      {describeCount(activity.wakeLockCount)} · haptics {activity.hapticCount}
    </p>
  );
}

/** On a narrow window the panel shows only at the address `#simulator`. */
export function SimulatorFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <div className="stage">
      <TextScaleStyle />
      <main className="phone">{children}</main>
      <aside id="simulator" className="panel">
        <h2>Field simulator</h2>
        <ActivityLine />
        <div className="row close">
          <a href="#app">Back to the app</a>
        </div>
        <FieldSection />
        <PhoneSection />
        <CameraSection />
        <StoreSection />
      </aside>
    </div>
  );
}
