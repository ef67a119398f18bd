export const NO_WEATHER_MESSAGE = "No weather yet — connect once to load.";
