// Figures from the US Naval Observatory, as local clock times. "25:01" is 01:01 on the next day,
// and null means that the event does not occur.
type ClockTime = string | null;
type ReferenceDay = [
  date: string,
  utcOffsetHours: number,
  sunrise: ClockTime,
  sunset: ClockTime,
  firstLight?: ClockTime,
  lastLight?: ClockTime,
];

interface ReferenceLocation {
  name: string;
  position: { lat: number; lon: number };
  timeZone: string;
  days: ReferenceDay[];
}

const LOCATIONS: ReferenceLocation[] = [
  {
    name: "Anchorage",
    position: { lat: 61.21667, lon: -149.86667 },
    timeZone: "America/Anchorage",
    days: [
      ["2020-01-01", -9, "10:14", "15:53", "09:13", "16:53"],
      ["2020-02-29", -9, "08:01", "18:24", "07:17", "19:08"],
      ["2020-03-07", -9, "07:39", "18:43", "06:56", "19:26"],
      ["2020-03-08", -8, "08:36", "19:45", "07:53", "20:28"],
      ["2020-05-30", -8, "04:38", "23:18", "02:58", "25:01"],
      ["2020-06-21", -8, "04:20", "23:43", null, null],
      ["2020-08-10", -8, "05:57", "22:11", "04:59", "23:08"],
      ["2020-09-01", -8, "06:53", "21:04", "06:06", "21:50"],
      ["2020-09-20", -8, "07:40", "20:03", "06:57", "20:47"],
      ["2020-10-31", -8, "09:27", "17:58", "08:39", "18:46"],
      ["2020-11-01", -9, "08:29", "16:56", "07:42", "17:43"],
      ["2020-12-21", -9, "10:14", "15:42", "09:12", "16:44"],
    ],
  },
  {
    name: "Florida",
    position: { lat: 29.0, lon: -81.0 },
    timeZone: "America/New_York",
    days: [
      ["2019-01-15", -5, "07:19", "17:48"],
      ["2019-03-09", -5, "06:41", "18:29"],
      ["2019-03-10", -4, "07:40", "19:29"],
      ["2019-06-21", -4, "06:26", "20:26"],
      ["2019-11-02", -4, "07:37", "18:38"],
      ["2019-11-03", -5, "06:38", "17:37"],
      ["2019-11-20", -5, "06:51", "17:28"],
      ["2019-12-21", -5, "07:13", "17:31"],
    ],
  },
  {
    name: "Auckland",
    position: { lat: -36.83333, lon: 174.8 },
    timeZone: "Pacific/Auckland",
    days: [
      ["2020-01-15", 13, "06:17", "20:42"],
      ["2020-04-05", 12, "06:38", "18:09"],
      ["2020-06-21", 12, "07:34", "17:12"],
      ["2020-09-27", 13, "07:03", "19:21"],
      ["2020-12-21", 13, "05:58", "20:40"],
    ],
  },
  {
    name: "Brasilia",
    position: { lat: -15.8, lon: -47.85 },
    timeZone: "America/Sao_Paulo",
    days: [
      ["2020-03-20", -3, "06:15", "18:22"],
      ["2020-06-21", -3, "06:38", "17:49"],
      ["2020-12-21", -3, "05:38", "18:42"],
    ],
  },
  {
    name: "Singapore",
    position: { lat: 1.28333, lon: 103.83333 },
    timeZone: "Asia/Singapore",
    days: [
      ["2020-02-11", 8, "07:17", "19:21"],
      ["2020-11-03", 8, "06:46", "18:50"],
    ],
  },
  {
    name: "Longyearbyen",
    position: { lat: 78.21667, lon: 15.63333 },
    timeZone: "Arctic/Longyearbyen",
    days: [
      ["2020-01-15", 1, null, null],
      ["2020-02-20", 1, "10:10", "14:15"],
      ["2020-03-29", 2, "05:36", "20:33"],
      ["2020-06-21", 2, null, null],
      ["2020-10-25", 1, "10:50", "12:31"],
      ["2020-12-21", 1, null, null],
    ],
  },
  {
    name: "McMurdo",
    position: { lat: -77.85, lon: 166.66667 },
    timeZone: "Antarctica/McMurdo",
    days: [
      ["2020-03-20", 13, "07:42", "20:15"],
      ["2020-06-21", 12, null, null],
      ["2020-09-27", 13, "06:58", "20:35"],
      ["2020-12-21", 13, null, null],
    ],
  },
];

const EVENT_NAMES = ["sunrise", "sunset", "firstLight", "lastLight"];

function parseClockTime(date: string, utcOffsetHours: number, clockTime?: ClockTime) {
  if (!clockTime) return null;
  const [hours, minutes] = clockTime.split(":").map(Number);
  return new Date(date).setUTCHours(hours - utcOffsetHours, minutes);
}

/** One entry for each event of each day. */
export const SUN_REFERENCES = LOCATIONS.flatMap(({ days, ...location }) =>
  days.flatMap(([date, utcOffsetHours, ...clockTimes]) =>
    clockTimes.map((clockTime, index) => ({
      ...location,
      date,
      event: EVENT_NAMES[index],
      expectedMs: parseClockTime(date, utcOffsetHours, clockTime),
    })),
  ),
);
