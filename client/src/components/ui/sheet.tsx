import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { useRef, useState, type ReactNode } from "react";
import { Keyboard, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBackButton } from "@/shared/hooks/use-back-button";
import { useLayoutSize } from "@/shared/hooks/use-layout-size";
import { CARD_RADIUS, colors } from "@/shared/theme";
import { RoundButton } from "./round-button";
import { TitleBar, type TitleBarProps } from "./title-bar";

const SLIDE_TIMING = { duration: 180 };
const SHEET_STYLE = {
  backgroundColor: colors.sheet,
  borderTopLeftRadius: CARD_RADIUS,
  borderTopRightRadius: CARD_RADIUS,
};

interface SheetProps extends Pick<TitleBarProps, "title" | "subtitle" | "leading"> {
  onClose(): unknown;
  /** Turns off swipe-to-close, which can't stop to ask about unsaved input. */
  isDirty?: boolean;
  /** Stays in view below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

function SheetHandle(): ReactNode {
  return (
    <View className="items-center pt-2">
      <View className="h-1 w-10 rounded-full bg-track" />
    </View>
  );
}

/** Open while mounted. */
export function Sheet({ onClose, isDirty, footer, children, ...titleBar }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const scrollView = useRef<BottomSheetScrollViewMethods>(null);
  const [footerSize, handleFooterLayout] = useLayoutSize();
  // Until then the backdrop ignores presses, so a double tap on the opener doesn't close it.
  const [hasOpened, setHasOpened] = useState(false);
  useBackButton(onClose);

  // Text fields come last in every sheet, so the end is where the focused one is.
  function revealFocusedField(): void {
    if (Keyboard.isVisible()) scrollView.current?.scrollToEnd({ animated: false });
  }

  return (
    <View role="dialog" aria-modal aria-label={titleBar.title} className="absolute inset-0">
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => hasOpened && onClose()}
        className="absolute inset-0 bg-ground/50"
      />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        style={SHEET_STYLE}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        topInset={insets.top + 8}
        animationConfigs={SLIDE_TIMING}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        enablePanDownToClose={!isDirty}
        keyboardBlurBehavior="restore"
        onChange={() => setHasOpened(true)}
        onClose={() => onClose()}
      >
        <View className="flex-1" onLayout={revealFocusedField}>
          <BottomSheetScrollView ref={scrollView} keyboardShouldPersistTaps="handled">
            <TitleBar
              size="figure"
              trailing={<RoundButton label="Close" tone="plain" icon={X} onPress={onClose} />}
              {...titleBar}
            />
            <View className="gap-2 px-4" style={{ paddingBottom: footerSize.height }}>
              {children}
            </View>
          </BottomSheetScrollView>
          <View
            onLayout={handleFooterLayout}
            className="absolute bottom-0 left-0 right-0 gap-2 bg-sheet px-4 pt-3"
            style={{ paddingBottom: insets.bottom + 12 }}
          >
            {footer}
          </View>
        </View>
      </BottomSheet>
    </View>
  );
}
