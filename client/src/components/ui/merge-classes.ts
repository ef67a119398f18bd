import { extendTailwindMerge } from "tailwind-merge";
import { fontFamilies, typeScale } from "@/shared/theme";

/** Without the theme's names, tailwind-merge would read `text-body` as a colour. */
export const mergeClasses = extendTailwindMerge({
  extend: {
    theme: { borderRadius: ["card"] },
    classGroups: {
      "font-size": [{ text: Object.keys(typeScale) }],
      "font-family": [{ font: Object.keys(fontFamilies) }],
    },
  },
});
