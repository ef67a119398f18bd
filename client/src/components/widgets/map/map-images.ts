import firstBlood from "@/assets/map/first_blood.png";
import found from "@/assets/map/found.png";
import gameCrossing from "@/assets/map/game_crossing.png";
import heading from "@/assets/map/heading.png";
import lastBlood from "@/assets/map/last_blood.png";
import lastSign from "@/assets/map/last_sign.png";
import shot from "@/assets/map/shot.png";
import stand from "@/assets/map/stand.png";
import vehicle from "@/assets/map/vehicle.png";
import type { WaypointKind } from "@/shared/interfaces/waypoint";

export const MAP_IMAGES: Record<WaypointKind | "found" | "heading", number> = {
  stand,
  vehicle,
  shot,
  first_blood: firstBlood,
  last_blood: lastBlood,
  last_sign: lastSign,
  game_crossing: gameCrossing,
  found,
  heading,
};
