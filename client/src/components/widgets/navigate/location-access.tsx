import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { useAppStore } from "@/shared/hooks/use-app-store";
import type { LocationAccess } from "@/shared/interfaces/services/location";
import { useApp } from "@/shared/providers/app.provider";

type MissingAccess = Exclude<LocationAccess, "granted">;

export const ACCESS_MESSAGES: Record<MissingAccess, { title: string; message: string }> = {
  requestable: {
    title: "Use your location?",
    message: "Spoorlight needs it to mark where you stand and lead you back.",
  },
  denied: {
    title: "Location is blocked",
    message: "Allow location for Spoorlight in the phone’s settings.",
  },
  approximate: {
    title: "Location is approximate",
    message: "That can be miles out. Turn on precise location for Spoorlight.",
  },
  disabled: {
    title: "Location is switched off",
    message: "Switch on the phone’s location. GPS works with no signal.",
  },
};

export function LocationAccessButton(): ReactNode {
  const { services, stores } = useApp();
  const access = useAppStore("location", (state) => state.access);
  if (access === "granted") return null;

  return access === "requestable" ? (
    <Button label="Allow location" onPress={stores.location.getState().requestAccess} />
  ) : (
    <Button label="Open Settings" onPress={services.system.openSettings} />
  );
}
