export const CURRENT_HOUR_INDEX = 3;

const HOUR_COUNT = 53;
const CURRENT_HOUR_SECONDS = Date.parse("2026-11-07T12:00Z") / 1000;

const UNITS = { temperature_2m: "°C", wind_speed_10m: "km/h", pressure_msl: "hPa" };

/** An Open-Meteo response for 12:30 UTC: 1016 hPa now and 1018 hPa in every hourly value. */
export function createForecastFixture() {
  const createSeries = (value) => Array(HOUR_COUNT).fill(value);
  return {
    latitude: 45.125,
    longitude: -93.4375,
    utc_offset_seconds: 0,
    current_units: { ...UNITS },
    current: {
      time: CURRENT_HOUR_SECONDS + 1800,
      interval: 900,
      temperature_2m: 3.5,
      wind_speed_10m: 14.2,
      wind_direction_10m: 315,
      wind_gusts_10m: 25.6,
      pressure_msl: 1016,
      precipitation: 0,
    },
    hourly_units: { ...UNITS },
    hourly: {
      time: Array.from(
        { length: HOUR_COUNT },
        (_, index) => CURRENT_HOUR_SECONDS + (index - CURRENT_HOUR_INDEX) * 3600,
      ),
      temperature_2m: createSeries(2),
      wind_speed_10m: createSeries(12),
      wind_direction_10m: createSeries(300),
      wind_gusts_10m: createSeries(20),
      pressure_msl: createSeries(1018),
      precipitation: createSeries(0),
    },
  };
}
