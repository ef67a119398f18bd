import MapPinPlus from "lucide-react-native/icons/map-pin-plus";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { LostBloodButton } from "@/components/widgets/recovery/lost-blood-button";
import { KindIcon } from "@/components/widgets/waypoints/kind-icon";
import { useMarkBlood } from "@/shared/hooks/use-mark-blood";
import { useTrackedTrail } from "@/shared/hooks/use-records";
import { useApp } from "@/shared/providers/app.provider";
import { startDropAtFix } from "@/shared/stores/actions/drop.actions";

function BloodIcon(): ReactNode {
  return <KindIcon kind="last_blood" size={24} />;
}

export function MapActionRow(): ReactNode {
  const app = useApp();
  const trackedTrail = useTrackedTrail();
  const markBlood = useMarkBlood();

  return (
    <View pointerEvents="box-none" className="h-[72px] flex-row gap-2">
      {trackedTrail && (
        <>
          <LostBloodButton trailId={trackedTrail.id} />
          <Button
            label="Blood"
            tone="secondary"
            icon={BloodIcon}
            onPress={markBlood}
            className="flex-1 px-1"
          />
        </>
      )}
      <Button
        label="Drop"
        icon={MapPinPlus}
        onPress={() => startDropAtFix(app)}
        className="flex-1 px-1"
      />
    </View>
  );
}
