import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Stepper } from "@/components/ui/stepper";
import { Text } from "@/components/ui/text";
import { clamp } from "@/shared/domain/math";
import { describeShootingOffsets } from "@/shared/domain/weather/sun-events";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { MAX_SHOOTING_OFFSET_MINUTES, type ShootingHours } from "@/shared/interfaces/preferences";
import { useApp } from "@/shared/providers/app.provider";

const STEP_MINUTES = 5;
const NO_OFFSETS: ShootingHours = { minutesBeforeSunrise: 0, minutesAfterSunset: 0 };

export function ShootingHoursOverlay(): ReactNode {
  const { preferences, sheet } = useApp().stores;
  const { closeSheet } = sheet.getState();
  const saved = useAppStore("preferences", (state) => state.shootingHours);
  const [offsets, setOffsets] = useState(saved ?? NO_OFFSETS);
  const [start, end] = describeShootingOffsets(offsets);

  function shiftOffset(field: keyof ShootingHours, stepCount: number): void {
    const minutes = offsets[field] + stepCount * STEP_MINUTES;
    const limit = MAX_SHOOTING_OFFSET_MINUTES;
    setOffsets({ ...offsets, [field]: clamp(minutes, -limit, limit) });
  }

  function saveOffsets(shootingHours: ShootingHours | null): void {
    preferences.setState({ shootingHours });
    closeSheet();
  }

  return (
    <Sheet
      title="Shooting hours"
      onClose={closeSheet}
      footer={
        <View className="flex-row gap-2">
          {saved && (
            <Button
              label="Turn off"
              tone="secondary"
              onPress={() => saveOffsets(null)}
              className="flex-1"
            />
          )}
          <Button label="Save" onPress={() => saveOffsets(offsets)} className="flex-1" />
        </View>
      }
    >
      <Text variant="quiet" className="px-2 pb-1 text-center">
        Take these from your regulations. Spoorlight assumes no legal hours.
      </Text>
      <Stepper
        label={start.relation}
        valueText={start.amount}
        decreaseLabel="Start 5 minutes later"
        increaseLabel="Start 5 minutes earlier"
        onStep={(direction) => shiftOffset("minutesBeforeSunrise", direction)}
      />
      <Stepper
        label={end.relation}
        valueText={end.amount}
        decreaseLabel="End 5 minutes earlier"
        increaseLabel="End 5 minutes later"
        onStep={(direction) => shiftOffset("minutesAfterSunset", direction)}
      />
    </Sheet>
  );
}
