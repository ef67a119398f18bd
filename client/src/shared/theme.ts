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

/** Font size and line height, in points. */
export const typeScale = {
  caption: [13, 17],
  detail: [14, 19],
  body: [16, 22],
  label: [17, 22],
  figure: [20, 26],
  title: [22, 28],
  hero: [52, 62],
} as const;

export const TOUCH_TARGET_SIZE = 64;
export const CARD_RADIUS = 30;
export const MAX_FONT_SCALE = 1.3;
