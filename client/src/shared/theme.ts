/** Design tokens. tailwind.config.js turns them into classes; SVG and map layers import them. */
export const colors = {
  ground: "#111111",
  sheet: "#1C1C1C",
  tile: "#222222",
  line: "#2E2E2E",
  track: "#5E5E5E",
  primary: "#FFFFFF",
  quiet: "#B6B6B6",
  accent: "#FF7A1A",
  "accent-dim": "#3A2414",
  "accent-fill": "#5A3317",
  wind: "#7CC7FF",
  good: "#6FD38A",
  danger: "#FF4D4F",
  warning: "#FFD54F",
  position: "#3D8BFF",
  moon: "#ECE6D0",
  rose: "#FF9AA2",
  violet: "#C3A6FF",
} as const;

export type ColorName = keyof typeof colors;

export const fontFamilies = {
  display: "Unbounded_600SemiBold",
  regular: "Onest_400Regular",
  strong: "Onest_600SemiBold",
} as const;

/** In points. `maxScale` caps the phone's text size setting; large styles need less of it. */
export const typeScale = {
  compact: { size: 13, lineHeight: 17, maxScale: 1.15 },
  caption: { size: 13, lineHeight: 17, maxScale: 1.3 },
  detail: { size: 14, lineHeight: 19, maxScale: 1.3 },
  body: { size: 16, lineHeight: 22, maxScale: 1.3 },
  label: { size: 17, lineHeight: 22, maxScale: 1.3 },
  figure: { size: 20, lineHeight: 26, maxScale: 1.1 },
  title: { size: 22, lineHeight: 28, maxScale: 1.1 },
  hero: { size: 48, lineHeight: 58, maxScale: 1 },
} as const;

export const TOUCH_TARGET_SIZE = 64;
export const CARD_RADIUS = 30;
