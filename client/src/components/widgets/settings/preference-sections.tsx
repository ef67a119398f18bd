import Timer from "lucide-react-native/icons/timer";
import type { ReactNode } from "react";
import { LinkRow } from "@/components/ui/link-row";
import { Section } from "@/components/ui/section";
import { SegmentedControl, type ChoiceProps } from "@/components/ui/segmented-control";
import { TileGroup } from "@/components/ui/tiles";
import { describeShootingOffsets } from "@/shared/domain/weather/sun-events";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useApp } from "@/shared/providers/app.provider";

const UNIT_OPTIONS = [
  { value: "metric", label: "Metric" },
  { value: "imperial", label: "Imperial" },
] as const;
const COORDINATE_OPTIONS = [
  { value: "decimal", label: "Decimal" },
  { value: "dms", label: "Deg, min, sec" },
] as const;
const MARK_OPTIONS = [
  { value: "red", label: "Red" },
  { value: "yellow", label: "Yellow" },
] as const;

function ChoiceSection<Value extends string>({
  note,
  ...choice
}: ChoiceProps<Value> & { note?: string }): ReactNode {
  return (
    <Section title={choice.label} note={note}>
      <SegmentedControl {...choice} />
    </Section>
  );
}

export function PreferenceSections(): ReactNode {
  const { preferences, lensSettings, sheet } = useApp().stores;
  const units = useAppStore("preferences", (state) => state.units);
  const coordFormat = useAppStore("preferences", (state) => state.coordFormat);
  const shootingHours = useAppStore("preferences", (state) => state.shootingHours);
  const markColor = useAppStore("lensSettings", (state) => state.markColor);
  const offsets = shootingHours && describeShootingOffsets(shootingHours);

  return (
    <>
      <ChoiceSection
        label="Units"
        options={UNIT_OPTIONS}
        value={units}
        onChange={(value) => preferences.setState({ units: value })}
      />
      <ChoiceSection
        label="Coordinates"
        options={COORDINATE_OPTIONS}
        value={coordFormat}
        onChange={(value) => preferences.setState({ coordFormat: value })}
      />
      <ChoiceSection
        label="Lens marks"
        note="Yellow shows best to colour-blind eyes."
        options={MARK_OPTIONS}
        value={markColor}
        onChange={(value) => lensSettings.setState({ markColor: value })}
      />
      <Section title="Weather">
        <TileGroup>
          <LinkRow
            icon={Timer}
            title="Shooting hours"
            detail={
              offsets?.map(({ amount, relation }) => `${amount} ${relation}`).join(" to ") ??
              "Not set"
            }
            onPress={() => sheet.getState().openSheet({ name: "shootingHours" })}
          />
        </TileGroup>
      </Section>
    </>
  );
}
