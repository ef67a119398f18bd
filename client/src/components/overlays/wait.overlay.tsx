import { MINUTE_MS } from "@spoorlight/common/durations";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Stepper } from "@/components/ui/stepper";
import { Text } from "@/components/ui/text";
import { TILE_SURFACE, TileGroup } from "@/components/ui/tiles";
import { useWait } from "@/components/widgets/recovery/use-wait";
import { WaitRisks } from "@/components/widgets/recovery/wait-risks";
import { formatDuration } from "@/shared/domain/format/time";
import { clamp } from "@/shared/domain/math";
import { MAX_WAIT_MINUTES, USUAL_WAITS } from "@/shared/domain/recovery/wait";
import type { RecoveryTrail, RecoveryWait } from "@/shared/interfaces/trail";
import { useApp } from "@/shared/providers/app.provider";
import { updateRecovery } from "@/shared/stores/actions/recovery.actions";

const STEP_MINUTES = 15;

export function WaitOverlay({ trail }: { trail: RecoveryTrail }): ReactNode {
  const app = useApp();
  const { closeSheet } = app.stores.sheet.getState();
  const { wait } = trail.recovery;
  const countdown = useWait(trail.recovery);
  const ownWait = {
    sign: "custom",
    label: "My own time",
    rangeText: "You decide",
    minutes: wait?.minutes ?? 60,
  } as const;

  function saveWait(nextWait: RecoveryWait | null): void {
    void updateRecovery(app, trail.id, { wait: nextWait });
  }

  return (
    <Sheet
      title="What sign?"
      subtitle="Rules of thumb, not a diagnosis"
      onClose={closeSheet}
      footer={
        <>
          {countdown && (
            <Text variant="label" className="text-center">
              {countdown.text}
            </Text>
          )}
          <Button
            label={wait ? "Done" : "Skip the wait"}
            tone={wait ? "primary" : "secondary"}
            onPress={closeSheet}
          />
        </>
      }
    >
      <TileGroup role="radiogroup" aria-label="Sign" className="flex-row flex-wrap">
        {[...USUAL_WAITS, ownWait].map(({ sign, label, rangeText, minutes }) => {
          const isSelected = wait?.sign === sign;
          return (
            <Pressable
              key={sign}
              role="radio"
              aria-checked={isSelected}
              onPress={() => saveWait(isSelected ? null : { sign, minutes })}
              className={`min-h-[88px] grow basis-2/5 items-center justify-center p-3 active:opacity-70 ${isSelected ? "bg-accent-dim" : TILE_SURFACE}`}
            >
              <Text
                variant="label"
                className={`text-center text-body ${isSelected ? "text-accent" : ""}`}
              >
                {label}
              </Text>
              <Text variant="detail">{rangeText}</Text>
            </Pressable>
          );
        })}
      </TileGroup>
      {wait?.sign === "custom" && (
        <Stepper
          label="from the shot"
          valueText={formatDuration(wait.minutes * MINUTE_MS)}
          decreaseLabel="Wait 15 minutes less"
          increaseLabel="Wait 15 minutes more"
          onStep={(direction) => {
            const minutes = wait.minutes + direction * STEP_MINUTES;
            saveWait({ sign: "custom", minutes: clamp(minutes, STEP_MINUTES, MAX_WAIT_MINUTES) });
          }}
        />
      )}
      <WaitRisks recovery={trail.recovery} />
    </Sheet>
  );
}
