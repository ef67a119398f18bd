import type { ReactNode } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";
import { useLayoutSize } from "@/shared/hooks/use-layout-size";

interface ChartProps {
  height: number;
  renderShapes(width: number): ReactNode;
}

/** An SVG as wide as its parent, with the stroke that all line charts share. */
export function Chart({ height, renderShapes }: ChartProps): ReactNode {
  const [{ width }, handleLayout] = useLayoutSize();
  return (
    <View style={{ height }} onLayout={handleLayout}>
      {width > 0 && (
        <Svg
          width={width}
          height={height}
          fill="none"
          strokeWidth={2.5}
          strokeLinecap="round"
          aria-hidden
        >
          {renderShapes(width)}
        </Svg>
      )}
    </View>
  );
}
