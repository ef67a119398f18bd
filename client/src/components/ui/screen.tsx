import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RoundButton } from "./round-button";
import { TitleBar, type TitleBarProps } from "./title-bar";

interface ScreenProps extends TitleBarProps {
  children: ReactNode;
}

/** A tab's screen. The tab bar below it clears the home bar. */
export function Screen({ children, ...titleBar }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-ground" style={{ paddingTop: insets.top + 4 }}>
      <TitleBar {...titleBar} />
      {children}
    </View>
  );
}

/** A screen above the tabs, with a back button and buttons along the bottom edge. */
export function StackScreen({
  children,
  footer,
  ...titleBar
}: ScreenProps & { footer?: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const backButton = (
    <RoundButton label="Back" tone="plain" icon={ChevronLeft} onPress={navigation.goBack} />
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Screen leading={backButton} {...titleBar}>
        <View className="flex-1">{children}</View>
        <View style={{ paddingBottom: insets.bottom }}>
          {footer ? <View className="gap-2 px-4 pb-3 pt-2">{footer}</View> : null}
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}
