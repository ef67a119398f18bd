import { useEffect, type ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { getShortestTurnDeg } from "@/shared/domain/geo/angles";

const TURN_TIMING = { duration: 200 };

interface RotorProps {
  degrees: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** Rotates its children to `degrees`, always the short way round. */
export function Rotor({ degrees, style, testID, children }: RotorProps): ReactNode {
  const angle = useSharedValue(degrees);

  useEffect(() => {
    const currentDeg = angle.get();
    angle.set(withTiming(currentDeg + getShortestTurnDeg(currentDeg, degrees), TURN_TIMING));
  }, [angle, degrees]);

  const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));
  return (
    <Animated.View testID={testID} style={[style, rotation]}>
      {children}
    </Animated.View>
  );
}
