import type { ReactNode } from "react";
import { View } from "react-native";

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const percent = Math.floor(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-primary/15"
    >
      <View className="h-2 rounded-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
