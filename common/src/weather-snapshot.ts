import { z } from "zod";

export const PRESSURE_TRENDS = ["rising", "steady", "falling"] as const;
export type PressureTrend = (typeof PRESSURE_TRENDS)[number];

/** Null means that the source had no value. It is never replaced by 0. */
const conditionsSchema = z.object({
  tempC: z.number().nullable(),
  windSpeedKph: z.number().nonnegative().nullable(),
  windGustKph: z.number().nonnegative().nullable(),
  windDirDeg: z.number().min(0).lt(360).nullable().describe("Where the wind comes from."),
  pressureHpa: z.number().positive().nullable().describe("Sea-level pressure."),
});

export const weatherHourSchema = conditionsSchema.extend({
  time: z.iso.datetime(),
  precipitationMm: z
    .number()
    .nonnegative()
    .nullable()
    .describe("Total for the hour that starts at `time`."),
});

export const weatherSnapshotSchema = conditionsSchema.extend({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  fetchedAt: z.iso.datetime(),
  pressureTrend: z.enum(PRESSURE_TRENDS).nullable(),
  sunrise: z.iso.datetime().nullable().describe("Null in polar day and polar night."),
  sunset: z.iso.datetime().nullable(),
  moonPhase: z.number().min(0).max(1),
  hourly: z.array(weatherHourSchema).describe("From 3 hours ago to 48 hours ahead, ascending."),
  credit: z.object({ text: z.string(), url: z.url({ protocol: /^https?$/ }).nullable() }),
});

export type WeatherConditions = z.infer<typeof conditionsSchema>;
export type WeatherHour = z.infer<typeof weatherHourSchema>;
export type WeatherSnapshot = z.infer<typeof weatherSnapshotSchema>;
