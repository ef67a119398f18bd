import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./text";

interface SectionProps {
  title: string;
  note?: string;
  children: ReactNode;
}

export function Section({ title, note, children }: SectionProps): ReactNode {
  return (
    <View className="gap-2 pt-3">
      <View className="gap-0.5 px-5">
        <Text role="heading" aria-level={2} variant="button">
          {title}
        </Text>
        {note ? <Text variant="detail">{note}</Text> : null}
      </View>
      {children}
    </View>
  );
}
