import { createElement } from "react";
import type { StoreApi } from "zustand";
import type { CameraService } from "@/shared/interfaces/services/camera";
import { BrowserLensView } from "./browser-lens-view";
import type { CameraSimulation } from "./camera-simulation";

export function createBrowserCamera(store: StoreApi<CameraSimulation>): CameraService {
  return {
    getAccess: async () => store.getState().access,
    requestAccess: async () => {
      if (store.getState().access === "requestable") store.setState({ access: "granted" });
      return store.getState().access;
    },
    LensView: (props) => createElement(BrowserLensView, { ...props, store }),
  };
}
