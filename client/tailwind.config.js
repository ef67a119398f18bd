const path = require("node:path");
const { CARD_RADIUS, colors, fontFamilies, typeScale } = require("./src/shared/theme.ts");

const fontSize = Object.fromEntries(
  Object.entries(typeScale).map(([name, { size, lineHeight }]) => [
    name,
    [`${size}px`, `${lineHeight}px`],
  ]),
);

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: [path.join(__dirname, "src/**/*.tsx")],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: { ...colors, transparent: "transparent" },
    fontFamily: fontFamilies,
    fontSize,
    extend: { borderRadius: { card: `${CARD_RADIUS}px` } },
  },
};
