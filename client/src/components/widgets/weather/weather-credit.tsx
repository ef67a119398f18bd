import type { WeatherSnapshot } from "@spoorlight/common/weather-snapshot";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { Text } from "@/components/ui/text";
import { useApp } from "@/shared/providers/app.provider";

export function WeatherCredit({ text, url }: WeatherSnapshot["credit"]): ReactNode {
  const { system } = useApp().services;
  return (
    <Pressable
      role="link"
      disabled={!url}
      onPress={() => url && void system.openUrl(url)}
      className="min-h-16 items-center justify-center px-4 active:opacity-60"
    >
      <Text variant="caption" className="text-center underline">
        {text}
      </Text>
    </Pressable>
  );
}
