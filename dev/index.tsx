import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { App } from "@/App";
import { createPhoneServices } from "@/device/phone-services";
import { createSampleBilling } from "./src/billing/sample-billing";
import { DEFAULT_WEATHER_SCENARIO } from "./src/weather/weather-scenarios";

const services = createPhoneServices({
  apiUrl: `http://${Constants.expoConfig?.hostUri}/api/${DEFAULT_WEATHER_SCENARIO}`,
  mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
  billing: createSampleBilling(Date, () => true),
});

registerRootComponent(() => <App services={services} />);
