import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { pillStyles } from "@/components/ui/button";
import { mergeClasses } from "@/components/ui/merge-classes";
import { Text } from "@/components/ui/text";
import { useTrailPoints } from "@/shared/hooks/use-records";
import { useApp } from "@/shared/providers/app.provider";
import { showLostBlood } from "@/shared/stores/actions/recovery.actions";
import { useLostBlood } from "./use-lost-blood";

export function LostBloodButton({ trailId }: { trailId: string }): ReactNode {
  const app = useApp();
  const lastPoint = useTrailPoints(trailId).at(-1);
  const isOn = useLostBlood() !== null;

  function toggleSearch(): void {
    if (isOn) app.stores.mapView.setState({ lostBloodWaypointId: null });
    else if (lastPoint) showLostBlood(app, lastPoint);
  }

  return (
    <Pressable
      role="switch"
      aria-label="Lost blood"
      aria-checked={isOn}
      disabled={!lastPoint}
      onPress={toggleSearch}
      className={mergeClasses(
        pillStyles({ tone: "secondary", isDisabled: !lastPoint }),
        "w-[72px]",
        isOn && "border-2 border-accent bg-accent-dim",
      )}
    >
      <Text variant="compact" className={`text-center ${isOn ? "text-accent" : ""}`}>
        {"Lost\nblood"}
      </Text>
    </Pressable>
  );
}
