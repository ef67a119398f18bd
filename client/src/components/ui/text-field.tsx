import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { TextInput, View, type TextStyle } from "react-native";
import { colors, fontFamilies, TOUCH_TARGET_SIZE, typeScale } from "@/shared/theme";
import { Text } from "./text";

interface TextFieldProps {
  label: string;
  placeholder?: string;
  value: string;
  onChange(value: string): void;
  maxLength?: number;
  error?: string;
  isMultiline?: boolean;
  /** A sheet must know of its inputs to move with the keyboard. */
  isInSheet?: boolean;
}

// BottomSheetTextInput takes no classes.
const INPUT_STYLE: TextStyle = {
  flex: 1,
  minWidth: 0,
  minHeight: TOUCH_TARGET_SIZE,
  maxHeight: 2 * TOUCH_TARGET_SIZE,
  paddingHorizontal: 20,
  borderRadius: 24,
  color: colors.primary,
  fontFamily: fontFamilies.regular,
  fontSize: typeScale.label.size,
  outlineStyle: "solid",
  outlineWidth: 0,
};
const MULTILINE_STYLE: TextStyle = { paddingTop: 20, paddingBottom: 12, textAlignVertical: "top" };

export function TextField(props: TextFieldProps): ReactNode {
  const { label, placeholder = label, value, onChange, maxLength, error, isMultiline } = props;
  const Input = props.isInSheet ? BottomSheetTextInput : TextInput;
  const borderColor = error ? "border-danger" : "border-track";

  return (
    <View className="gap-1">
      <View className={`flex-row items-center rounded-3xl border ${borderColor}`}>
        <Input
          aria-label={label}
          placeholder={placeholder}
          placeholderTextColor={colors.quiet}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={typeScale.label.maxScale}
          value={value}
          onChangeText={onChange}
          maxLength={maxLength}
          multiline={isMultiline}
          style={[INPUT_STYLE, isMultiline && MULTILINE_STYLE]}
        />
        {maxLength !== undefined && (
          <Text variant="detail" className="pr-4">{`${value.length}/${maxLength}`}</Text>
        )}
      </View>
      {error ? (
        <Text role="alert" variant="detail" className="px-5 text-danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
