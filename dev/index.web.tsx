import "./src/browser/browser-setup";
import { registerRootComponent } from "expo";
import { App } from "@/App";
import { createBrowserServices } from "./src/browser/browser-services";
import { installScenario } from "./src/scenarios/install-scenario";
import { simulator } from "./src/simulator/simulator";
import { SimulatorFrame } from "./src/simulator/simulator-frame";

const parameters = new URLSearchParams(window.location.search);
const usesBrowserDevices = parameters.get("devices") === "browser";

void installScenario(parameters.get("scenario")).then(() => {
  const services = createBrowserServices(usesBrowserDevices);
  if (usesBrowserDevices) simulator.camera.setState({ source: "webcam" });
  registerRootComponent(() => (
    <SimulatorFrame>
      <App services={services} />
    </SimulatorFrame>
  ));
});
