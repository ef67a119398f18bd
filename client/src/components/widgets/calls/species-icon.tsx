import type { Species } from "@spoorlight/common/call-reference";
import type { ReactNode } from "react";
import { Glyph, type IconProps } from "@/components/ui/glyph";

const SPECIES_PATHS: Record<Species, string> = {
  whitetail:
    "M9 12.5h6l-1.3 7.5a1.75 1.75 0 0 1-3.4 0zM9 13.5 5.5 13M15 13.5l3.5-.5M10.5 12.5C5 10 3 7 5.5 2.5M13.5 12.5C19 10 21 7 18.5 2.5M7 10l1.8-4.5M17 10l-1.8-4.5",
  elk: "M9.5 14h5l-1 6.5a1.55 1.55 0 0 1-3 0zM10.5 14C6 12 3.5 8 3 2M13.5 14c4.5-2 7-6 7.5-12M8 12.4 10 9M5.3 9 8.5 5.5M3.7 5.5 6.5 2.5M16 12.4 14 9M18.7 9l-3.2-3.5M20.3 5.5l-2.8-3",
  turkey:
    "M8 16H2a10 10 0 0 1 20 0h-6M12 6v3M5 9l3.2 3.2M19 9l-3.2 3.2M8 17.5a4 4 0 1 0 8 0c0-2.5-2-5-4-5s-4 2.5-4 5",
  duck: "M2 11.5c2.5 1.5 6.5 1.5 10.5.5-1-1-1.5-2.5-1.5-4a3.7 3.7 0 0 1 7.4-.4L22 9l-4 1.2c-.5.8-.8 1.3-.3 1.9 2.3 3 1.3 7.4-3.7 7.4H9c-4 0-6.5-3.5-7-8zM15 7.5h.01",
  predator: "M4 3l5 4.5h6L20 3l1 10-6.5 4.5L12 21l-2.5-3.5L3 13zM8.3 12.3l1 .7M15.7 12.3l-1 .7",
  coyote:
    "M4 21c1-3 2-5.5 3.5-7.5L3 11.5l6-2 3-3L17 2.5l1 2-2 4 4-2 .5 1.5-3 5.5c.5 2.5 1.5 5 1.5 7.5M12 10.5h.01",
  waterfowl:
    "M22 11.5l-3-1-5 2C13.5 8 11 4.5 6 3c0 4 1 7 2.5 9.5L2 13.5c2 3 5.5 4.5 9 4 2.5-.4 4-2.5 8-4.5z",
  other:
    "M4.5 3 8 5.3a10 10 0 0 1 8 0L19.5 3v11a7.5 7.5 0 0 1-15 0zM7.8 11a1.2 1.2 0 1 0 2.4 0 1.2 1.2 0 1 0-2.4 0M13.8 11a1.2 1.2 0 1 0 2.4 0 1.2 1.2 0 1 0-2.4 0M11 15l1 1.5 1-1.5",
};

export function SpeciesIcon({ species, ...props }: IconProps & { species: Species }): ReactNode {
  return <Glyph path={SPECIES_PATHS[species]} {...props} />;
}
