import type { CallReference } from "@spoorlight/common/call-reference";
import type { WeatherSnapshot } from "@spoorlight/common/weather-snapshot";
import type { Position } from "../geo";

/** Requests reject on a timeout, an error status or a body that fails validation. */
export interface Backend {
  fetchWeather(position: Position): Promise<WeatherSnapshot>;
  fetchCallCatalog(): Promise<CallReference[]>;
  getAudioUrl(call: CallReference): string;
}
