import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import { colors, type ColorName } from "@/shared/theme";
import type { IconComponent } from "./glyph";
import { mergeClasses } from "./merge-classes";
import { Text } from "./text";
import { FROSTED_SURFACE } from "./tiles";

interface NoticeProps {
  text: string;
  icon?: IconComponent;
  color?: ColorName;
  className?: string;
}

export function Notice({
  text,
  icon: Icon = TriangleAlert,
  color = "warning",
  className,
}: NoticeProps): ReactNode {
  return (
    <View
      role="status"
      className={mergeClasses(
        FROSTED_SURFACE,
        "flex-row items-center gap-2.5 rounded-3xl px-4 py-2.5",
        className,
      )}
    >
      <View>
        <Icon size={20} color={colors[color]} />
      </View>
      <Text variant="tag" className="shrink">
        {text}
      </Text>
    </View>
  );
}
