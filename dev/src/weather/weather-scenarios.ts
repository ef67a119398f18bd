export const WEATHER_SCENARIOS = ["front", "falling", "calm", "slow", "failing"] as const;
export type WeatherScenario = (typeof WEATHER_SCENARIOS)[number];

export const DEFAULT_WEATHER_SCENARIO: WeatherScenario = "front";
