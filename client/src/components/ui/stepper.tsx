import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { View } from "react-native";
import { RoundButton } from "./round-button";
import { Text } from "./text";
import { Tile } from "./tiles";

interface StepperProps {
  label: string;
  valueText: string;
  decreaseLabel: string;
  increaseLabel: string;
  onStep(direction: -1 | 1): unknown;
}

export function Stepper(props: StepperProps): ReactNode {
  const { label, valueText, decreaseLabel, increaseLabel, onStep } = props;
  return (
    <Tile className="flex-row items-center rounded-[36px] p-1">
      <RoundButton label={decreaseLabel} tone="onTile" icon={Minus} onPress={() => onStep(-1)} />
      <View accessible aria-live="polite" className="flex-1 items-center px-1">
        <Text variant="figure" className="text-center">
          {valueText}
        </Text>
        <Text variant="detail" className="text-center">
          {label}
        </Text>
      </View>
      <RoundButton label={increaseLabel} tone="onTile" icon={Plus} onPress={() => onStep(1)} />
    </Tile>
  );
}
