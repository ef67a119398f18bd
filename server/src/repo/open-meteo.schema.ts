import { z } from "zod";

const MAX_UNIX_SECONDS = 2 ** 32;
const timeSchema = z.int().min(0).max(MAX_UNIX_SECONDS);

// The limits are wider than any recorded weather: they reject sentinels such as -999.
const temperatureSchema = z.number().min(-100).max(70).nullable();
const windSpeedSchema = z.number().min(0).max(600).nullable();
const windDirectionSchema = z.number().min(0).max(360).nullable();
const pressureSchema = z.number().min(800).max(1150).nullable();
const precipitationSchema = z.number().min(0).max(1000).nullable();

const seriesSchemas = {
  temperature_2m: z.array(temperatureSchema),
  wind_speed_10m: z.array(windSpeedSchema),
  wind_direction_10m: z.array(windDirectionSchema),
  wind_gusts_10m: z.array(windSpeedSchema),
  pressure_msl: z.array(pressureSchema),
  precipitation: z.array(precipitationSchema),
};

export const OPEN_METEO_VARIABLES = Object.keys(seriesSchemas);

const hourlySchema = z
  .object({ time: z.array(timeSchema), ...seriesSchemas })
  .refine(
    ({ time }) => time.every((seconds, index) => seconds > (time[index - 1] ?? -1)),
    "times are not ascending",
  )
  .refine(
    ({ time, ...series }) => Object.values(series).every(({ length }) => length === time.length),
    "series differ in length",
  )
  .refine(
    ({ time, ...series }) =>
      Object.values(series)
        .flat()
        .some((value) => value !== null),
    "no series has a value",
  );

/** The source names the unit "undefined" for a variable that its model lacks. */
function createUnitSchema(unit: string): z.ZodOptional {
  return z.literal([unit, "undefined"]).optional();
}

const unitsSchema = z.object({
  temperature_2m: createUnitSchema("°C"),
  wind_speed_10m: createUnitSchema("km/h"),
  wind_gusts_10m: createUnitSchema("km/h"),
  pressure_msl: createUnitSchema("hPa"),
  precipitation: createUnitSchema("mm"),
});

export const openMeteoResponseSchema = z.object({
  current_units: unitsSchema.optional(),
  hourly_units: unitsSchema.optional(),
  current: z.object({
    time: timeSchema,
    temperature_2m: temperatureSchema,
    wind_speed_10m: windSpeedSchema,
    wind_direction_10m: windDirectionSchema,
    wind_gusts_10m: windSpeedSchema,
    pressure_msl: pressureSchema,
  }),
  hourly: hourlySchema,
});

export type OpenMeteoResponse = z.infer<typeof openMeteoResponseSchema>;
