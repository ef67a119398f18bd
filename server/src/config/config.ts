import path from "node:path";
import { SECOND_MS } from "@spoorlight/common/durations";
import { z } from "zod";

const DEFAULT_CALLS_DIRECTORY = path.resolve(__dirname, "../../media/calls");
// Fastify's trace level logs raw packets, which contain coordinates.
const LOG_LEVELS = ["info", "warn", "error", "silent"] as const;

export interface Config {
  host: string;
  port: number;
  weatherSource: { baseUrl: string; apiKey: string | undefined; timeoutMs: number };
  /** 0 disables the cache. */
  weatherCacheTtlMs: number;
  callsDirectory: string;
  rateLimitPerMinute: number;
  trustedProxies: string[];
  logLevel: (typeof LOG_LEVELS)[number];
}

type Environment = Record<string, string | undefined>;

function createIntegerSchema(min: number, max: number): z.ZodType<number, string> {
  const error = `must be an integer from ${min} to ${max}`;
  return z
    .string(`is not set; it ${error}`)
    .regex(/^\d+$/, error)
    .transform(Number)
    .pipe(z.number(error).min(min, error).max(max, error));
}

function isBaseUrl(text: string): boolean {
  if (!URL.canParse(text)) return false;
  const url = new URL(text);
  return ["http:", "https:"].includes(url.protocol) && url.href === url.origin + url.pathname;
}

const proxySchema = z.union([
  z.enum(["loopback", "linklocal", "uniquelocal"]),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const environmentSchema = z.object({
  HOST: z.string().default("0.0.0.0"),
  PORT: createIntegerSchema(0, 65_535),
  WEATHER_SOURCE_URL: z
    .string("is not set; it must be the base URL of an Open-Meteo forecast server")
    .refine(isBaseUrl, "must be an http or https URL without credentials or a query")
    .refine((url) => !url.includes("/v1/forecast"), "must be the base URL, without /v1/forecast"),
  WEATHER_SOURCE_KEY: z.string().optional(),
  // The maximum leaves time for the 504 to arrive before the app's 10 s timeout.
  WEATHER_SOURCE_TIMEOUT_MS: createIntegerSchema(1, 9000).default(7000),
  WEATHER_CACHE_SECONDS: createIntegerSchema(0, 900).default(300),
  RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, 1_000_000_000).default(600),
  TRUSTED_PROXIES: z
    .string()
    .default("loopback,uniquelocal")
    .transform((list) => (list === "none" ? [] : list.split(",").map((proxy) => proxy.trim())))
    .refine(
      (proxies) => proxies.every((proxy) => proxySchema.safeParse(proxy).success),
      "must be none, or a comma-separated list of IP addresses, CIDR ranges, loopback, linklocal and uniquelocal",
    ),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`).default("info"),
});

/** A relative CALLS_DIR is resolved against the directory in which npm was invoked. */
export function getCallsDirectory({ CALLS_DIR, INIT_CWD = "" }: Environment): string {
  return CALLS_DIR ? path.resolve(INIT_CWD, CALLS_DIR) : DEFAULT_CALLS_DIRECTORY;
}

/** Throws an error that names each invalid variable. Values are omitted: they may be secrets. */
export function loadConfig(env: Environment): Config {
  const nonEmptyVariables = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data, error } = environmentSchema.safeParse(nonEmptyVariables);
  if (error) {
    const problems = error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`);
    throw new Error(problems.join("\n"));
  }
  return {
    host: data.HOST,
    port: data.PORT,
    weatherSource: {
      baseUrl: data.WEATHER_SOURCE_URL,
      apiKey: data.WEATHER_SOURCE_KEY,
      timeoutMs: data.WEATHER_SOURCE_TIMEOUT_MS,
    },
    weatherCacheTtlMs: data.WEATHER_CACHE_SECONDS * SECOND_MS,
    callsDirectory: getCallsDirectory(env),
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    trustedProxies: data.TRUSTED_PROXIES,
    logLevel: data.LOG_LEVEL,
  };
}
