import { useCallback, useState } from "react";
import type { LayoutChangeEvent } from "react-native";

interface LayoutSize {
  width: number;
  height: number;
}

/** The size of the view that receives the handler: 0 × 0 at first, and kept while it is hidden. */
export function useLayoutSize(): [LayoutSize, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<LayoutSize>({ width: 0, height: 0 });
  const handleLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    if (width === 0) return;
    setSize((current) =>
      current.width === width && current.height === height ? current : { width, height },
    );
  }, []);
  return [size, handleLayout];
}
