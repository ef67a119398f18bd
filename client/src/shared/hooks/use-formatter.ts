import { useMemo } from "react";
import { createFormatter, type Formatter } from "@/shared/domain/format/formatter";
import { useAppStore } from "./use-app-store";

export function useFormatter(): Formatter {
  const units = useAppStore("preferences", (state) => state.units);
  const coordFormat = useAppStore("preferences", (state) => state.coordFormat);
  return useMemo(() => createFormatter(units, coordFormat), [units, coordFormat]);
}
