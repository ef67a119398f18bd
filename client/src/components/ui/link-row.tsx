import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { colors, type ColorName } from "@/shared/theme";
import type { IconComponent } from "./glyph";
import { ListRow } from "./list-row";

interface LinkRowProps {
  icon: IconComponent;
  iconColor?: ColorName;
  title: string;
  detail?: string;
  onPress(): unknown;
}

/** A row that leads to a sheet, a dialog or another screen. */
export function LinkRow({ icon: Icon, iconColor = "accent", ...props }: LinkRowProps): ReactNode {
  return (
    <ListRow
      leading={<Icon color={colors[iconColor]} />}
      trailing={<ChevronRight size={20} color={colors.quiet} />}
      {...props}
    />
  );
}
