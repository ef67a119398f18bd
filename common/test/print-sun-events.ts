// Runs as a child process, because Jest's sandbox cannot change the time zone.
import { getSunTimesForDay } from "../src/sun";
import { SUN_REFERENCES } from "./sun-references";

const clockTime = process.argv[2];
const events = SUN_REFERENCES.map(({ position, timeZone, date, event }) => {
  process.env.TZ = timeZone;
  return getSunTimesForDay(position, new Date(`${date}T${clockTime}`))[event];
});
console.log(JSON.stringify(events));
