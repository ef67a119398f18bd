import { useMemo } from "react";
import { joinDetails } from "@/shared/domain/format/text";
import { formatCount } from "@/shared/domain/format/numbers";
import { getPathLengthM } from "@/shared/domain/geo/geodesy";
import { useFormatter } from "@/shared/hooks/use-formatter";
import type { Position } from "@/shared/interfaces/geo";

/** Such as "2 points · 120 m". */
export function useTrailSummary(points: readonly Position[]): string {
  const { formatDistance } = useFormatter();
  const lengthM = useMemo(() => getPathLengthM(points), [points]);
  return joinDetails(formatCount(points.length, "point"), formatDistance(lengthM).text);
}
