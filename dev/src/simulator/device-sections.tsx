import type { ChangeEvent, ReactNode } from "react";
import { useStore } from "zustand";
import { normalizeDegrees } from "@/shared/domain/geo/angles";
import { ButtonRow, Select, YES_NO } from "./controls";
import { simulator, walkForward } from "./simulator";

const PERMISSION_OPTIONS = {
  Allowed: "granted",
  "Not asked": "requestable",
  Denied: "denied",
} as const;

export function FieldSection(): ReactNode {
  const { field } = simulator;
  const headingDeg = useStore(field, (state) => state.headingDeg);
  const turnBy = (degrees: number): void =>
    field.setState({ headingDeg: normalizeDegrees(headingDeg + degrees) });

  return (
    <section>
      <h3>Hunter, facing {Math.round(headingDeg)}°</h3>
      <ButtonRow
        actions={{
          "Turn left": () => turnBy(-30),
          "Walk 10 m": () => walkForward(10),
          "Walk 60 m": () => walkForward(60),
          "Turn right": () => turnBy(30),
        }}
      />
      <Select label="Keep walking" store={field} field="isWalking" options={YES_NO} />
      <Select
        label="Fix accuracy"
        store={field}
        field="accuracyM"
        options={{ "±4 m": 4, "±8 m": 8, "±25 m": 25, "±65 m": 65, "No fix": null }}
      />
      <Select label="GPS scatter" store={field} field="hasScatter" options={YES_NO} />
      <Select
        label="Location"
        store={field}
        field="access"
        options={{ ...PERMISSION_OPTIONS, Approximate: "approximate", "Switched off": "disabled" }}
      />
      <Select
        label="Compass"
        store={field}
        field="compass"
        options={{ Good: "good", Poor: "poor", None: "none" }}
      />
    </section>
  );
}

export function CameraSection(): ReactNode {
  const { camera } = simulator;

  function handleFileChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const picked = target.files?.[0];
    if (!picked) return;
    const file = { url: URL.createObjectURL(picked), isVideo: picked.type.startsWith("video/") };
    camera.setState({ source: "file", file });
  }

  return (
    <section>
      <h3>Camera</h3>
      <Select
        label="Picture"
        store={camera}
        field="source"
        options={{
          Day: "day",
          Dusk: "dusk",
          Torch: "torch",
          Webcam: "webcam",
          "My file": "file",
          "No camera": "none",
        }}
      />
      <label>
        Photo or video
        <input type="file" accept="image/*,video/*" onChange={handleFileChange} />
      </label>
      <Select label="Permission" store={camera} field="access" options={PERMISSION_OPTIONS} />
      <Select label="Has a torch" store={camera} field="hasTorch" options={YES_NO} />
      <Select label="Drifts" store={camera} field="isDrifting" options={YES_NO} />
      <Select
        label="Fault"
        store={camera}
        field="fault"
        options={{ None: "none", "Frames stall": "stall", "Shader fails": "shader" }}
      />
    </section>
  );
}
