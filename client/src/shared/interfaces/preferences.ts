import { z } from "zod";
import { MAP_TYPES, MAX_MAP_ZOOM } from "./services/map";

export const MAX_SHOOTING_OFFSET_MINUTES = 120;

const offsetMinutesSchema = z
  .int()
  .min(-MAX_SHOOTING_OFFSET_MINUTES)
  .max(MAX_SHOOTING_OFFSET_MINUTES);

export const preferencesSchema = z.object({
  units: z.enum(["metric", "imperial"]),
  coordFormat: z.enum(["decimal", "dms"]),
  activeTrailId: z.string().nullable(),
  mapType: z.enum(MAP_TYPES),
  mapCamera: z
    .object({
      center: z.object({ lat: z.number().min(-90).max(90), lon: z.number() }),
      zoom: z.number().max(MAX_MAP_ZOOM + 1),
      bearingDeg: z.number(),
    })
    .nullable(),
  weatherPlace: z.union([
    z.object({ type: z.enum(["here", "map"]) }),
    z.object({ type: z.literal("stand"), waypointId: z.string() }),
  ]),
  isWeatherCardExpanded: z.boolean(),
  shootingHours: z
    .object({ minutesBeforeSunrise: offsetMinutesSchema, minutesAfterSunset: offsetMinutesSchema })
    .nullable(),
  hasSeenLensNotice: z.boolean(),
  hasSeenAudioNotice: z.boolean(),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type Units = Preferences["units"];
export type CoordFormat = Preferences["coordFormat"];
export type WeatherPlaceChoice = Preferences["weatherPlace"];
export type ShootingHours = NonNullable<Preferences["shootingHours"]>;

export const DEFAULT_PREFERENCES: Preferences = {
  units: "metric",
  coordFormat: "decimal",
  activeTrailId: null,
  mapType: "terrain",
  mapCamera: null,
  weatherPlace: { type: "here" },
  isWeatherCardExpanded: false,
  shootingHours: null,
  hasSeenLensNotice: false,
  hasSeenAudioNotice: false,
};
