import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Polyline } from "react-native-svg";
import { getExtent, projectPath } from "@/shared/domain/geo/viewport";
import type { Position } from "@/shared/interfaces/geo";
import type { Trail } from "@/shared/interfaces/trail";
import { colors } from "@/shared/theme";

const MARGIN = 10;

interface TrailSketchProps {
  trail: Trail;
  points: readonly Position[];
  size: number;
}

/** The trail's line, north up, ending in a green dot where the animal was found. */
export function TrailSketch({ trail, points, size }: TrailSketchProps): ReactNode {
  const found = trail.recovery?.found;
  const projected = projectPath(found ? [...points, found] : points);
  const { center, width, height } = getExtent(projected);
  const scale = (size - 2 * MARGIN) / (Math.max(width, height) || 1);
  const vertices = projected.map(({ x, y }) => ({
    cx: size / 2 + (x - center.x) * scale,
    cy: size / 2 + (y - center.y) * scale,
  }));
  const lastVertex = vertices.at(-1);

  return (
    <View className="rounded-2xl bg-ground">
      <Svg width={size} height={size} aria-hidden>
        {vertices.length > 1 && (
          <Polyline
            points={vertices.map(({ cx, cy }) => `${cx},${cy}`).join(" ")}
            fill="none"
            stroke={trail.color}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
        {lastVertex && <Circle {...lastVertex} r={4} fill={found ? colors.good : trail.color} />}
      </Svg>
    </View>
  );
}
