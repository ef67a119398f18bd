import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "./App";
import { createPhoneServices } from "./device/phone-services";

const services = createPhoneServices({
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? "",
  mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
  billing: null,
});

registerRootComponent(() => createElement(App, { services }));
