import type { Position } from "@/shared/interfaces/geo";
import type { CoordFormat, Units } from "@/shared/interfaces/preferences";
import { getCompassPoint, normalizeDegrees } from "../geo/angles";
import { formatCoordinates } from "./coordinates";
import { formatNumber } from "./numbers";

export const METERS_PER_YARD = 0.9144;
export const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;
const HPA_PER_INHG = 33.8639;
const MISSING_VALUE = "–";

/** `value` and `unit` are separate so that a read-out can size them differently. */
export interface Figure {
  value: string;
  unit: string;
  text: string;
}

export interface Formatter {
  formatDistance(meters: number): Figure;
  formatAltitude(meters: number): Figure;
  formatWindSpeed(kph: number | null): Figure;
  formatTemperature(celsius: number | null): Figure;
  formatPressure(hpa: number | null): Figure;
  formatPosition(position: Position): string;
  formatAccuracy(accuracyM: number): string;
  formatBearing(bearingDeg: number): string;
}

export const DISTANCE_UNITS = {
  metric: { short: { name: "m", meters: 1 }, long: { name: "km", meters: 1000 } },
  imperial: {
    short: { name: "yd", meters: METERS_PER_YARD },
    long: { name: "mi", meters: METERS_PER_MILE },
  },
} as const;

function createFigure(amount: number | null, unit: string, fractionDigits = 0): Figure {
  const value = amount === null ? MISSING_VALUE : formatNumber(amount, fractionDigits);
  return { value, unit, text: unit.startsWith("°") ? `${value}${unit}` : `${value} ${unit}` };
}

export function createFormatter(units: Units, coordFormat: CoordFormat): Formatter {
  const isMetric = units === "metric";
  const { short, long } = DISTANCE_UNITS[units];

  return {
    formatDistance(meters) {
      const shortAmount = meters / short.meters;
      if (Math.round(shortAmount) < 1000) return createFigure(shortAmount, short.name);
      const longAmount = meters / long.meters;
      if (longAmount >= 100) return createFigure(longAmount, long.name);
      return createFigure(longAmount, long.name, longAmount < 10 ? 2 : 1);
    },
    formatAltitude: (meters) =>
      isMetric ? createFigure(meters, "m") : createFigure(meters / METERS_PER_FOOT, "ft"),
    formatWindSpeed: (kph) =>
      isMetric
        ? createFigure(kph, "km/h")
        : createFigure(kph === null ? null : (kph * 1000) / METERS_PER_MILE, "mph"),
    formatTemperature: (celsius) =>
      isMetric
        ? createFigure(celsius, "°C")
        : createFigure(celsius === null ? null : celsius * 1.8 + 32, "°F"),
    formatPressure: (hpa) =>
      isMetric
        ? createFigure(hpa, "hPa")
        : createFigure(hpa === null ? null : hpa / HPA_PER_INHG, "inHg", 2),
    formatPosition: (position) => formatCoordinates(position, coordFormat),
    formatAccuracy: (accuracyM) =>
      accuracyM === 0 ? "Placed on map" : `±${Math.max(1, Math.round(accuracyM))} m`,
    formatBearing: (bearingDeg) =>
      `${normalizeDegrees(Math.round(bearingDeg))}° ${getCompassPoint(bearingDeg)}`,
  };
}
