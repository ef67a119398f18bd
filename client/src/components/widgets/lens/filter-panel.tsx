import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { SliderBar } from "@/components/ui/slider-bar";
import { Text } from "@/components/ui/text";
import { TextTabs } from "@/components/ui/text-tabs";
import { FROSTED_SURFACE, Tile, TileGroup } from "@/components/ui/tiles";
import { PRESET_SLIDER_VALUES } from "@/shared/domain/lens/presets";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useIsPremium } from "@/shared/hooks/use-is-premium";
import {
  LENS_SLIDER_RANGES,
  type LensPreset,
  type LensSlider,
} from "@/shared/interfaces/lens-settings";
import { useApp } from "@/shared/providers/app.provider";
import { openPaywall } from "@/shared/stores/actions/subscription.actions";
import { colors } from "@/shared/theme";
import { getEffectiveLensSettings } from "./use-watch-lens-settings";

const PRESET_OPTIONS: { value: LensPreset; label: string }[] = [
  { value: "blood", label: "Blood" },
  { value: "low_light", label: "Low Light" },
  { value: "high_contrast", label: "High Contrast" },
];

const SLIDERS: { name: LensSlider; label: string }[] = [
  { name: "redBoost", label: "Red boost" },
  { name: "darkGain", label: "Darkness gain" },
  { name: "brightness", label: "Brightness" },
];

function LockedSliders({ onPress }: { onPress(): void }): ReactNode {
  return (
    <Pressable role="button" onPress={onPress} className="active:opacity-70">
      <Tile className="flex-row items-center gap-3">
        <Lock color={colors.accent} />
        <View className="flex-1">
          <Text variant="label">Unlock the full lens</Text>
          <Text variant="detail">
            Low Light, High Contrast, and sliders for red boost, darkness gain and brightness.
          </Text>
        </View>
      </Tile>
    </Pressable>
  );
}

export function FilterPanel(): ReactNode {
  const app = useApp();
  const { lensSettings } = app.stores;
  const isPremium = useIsPremium();
  const stored = useAppStore("lensSettings", (state) => state);
  const settings = getEffectiveLensSettings(stored, isPremium);

  async function selectPreset(preset: LensPreset): Promise<void> {
    if (preset === settings.preset) return;
    if (!isPremium && !(await openPaywall(app, "lens"))) return;
    lensSettings.setState({ preset, ...PRESET_SLIDER_VALUES[preset] });
  }

  return (
    <TileGroup className={FROSTED_SURFACE}>
      <View className="-mb-1">
        <TextTabs
          label="Preset"
          options={PRESET_OPTIONS}
          value={settings.preset}
          onChange={selectPreset}
        />
      </View>
      {isPremium ? (
        SLIDERS.map(({ name, label }) => (
          <SliderBar
            key={name}
            label={label}
            value={settings[name]}
            onChange={(value) => lensSettings.setState({ [name]: value })}
            {...LENS_SLIDER_RANGES[name]}
          />
        ))
      ) : (
        <LockedSliders onPress={() => void openPaywall(app, "lens")} />
      )}
    </TileGroup>
  );
}
