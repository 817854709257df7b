import { isIP } from "node:net";
import { SetupError } from "@piljido/database";

const LOG_LEVELS = ["silent", "error", "warn", "info", "debug"] as const;
const NAMED_RANGES = ["loopback", "linklocal", "uniquelocal"];

/** A class, so that it can be injected. */
export abstract class ApiConfig {
  abstract databaseUrl: string;
  abstract host: string;
  /** 0 takes any free port. */
  abstract port: number;
  abstract publicUrl: string | null;
  /** The proxies whose `X-Forwarded-For` is believed. */
  abstract trustProxy: string[];
  /** For one client address; 0 is off. */
  abstract rateLimitPerMinute: number;
  abstract poolSize: number;
  /** 0 is off. */
  abstract responseCacheMb: number;
  abstract logLevel: (typeof LOG_LEVELS)[number];
}

export const DEFAULTS: Omit<ApiConfig, "databaseUrl"> = {
  host: "127.0.0.1",
  port: 3000,
  publicUrl: null,
  trustProxy: ["loopback"],
  rateLimitPerMinute: 60_000,
  poolSize: 10,
  responseCacheMb: 128,
  logLevel: "info",
};

function parseDatabaseUrl(text: string): string | undefined {
  return /^postgres(ql)?:\/\//.test(text) ? text : undefined;
}

function parsePublicUrl(text: string): string | undefined {
  if (!URL.canParse(text)) return undefined;
  const { protocol, origin, pathname, href } = new URL(text);
  const isPlain = protocol === "https:" && href === origin + pathname;
  return isPlain ? href.replace(/\/$/, "") : undefined;
}

function isAddressRange(text: string): boolean {
  const [, address = "", bits = "1"] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  const family = isIP(address);
  return (
    family !== 0 &&
    Number(bits) >= 1 &&
    Number(bits) <= (family === 4 ? 32 : 128)
  );
}

function parseProxies(text: string): string[] | undefined {
  if (text === "none") return [];
  const ranges = text.split(",").map((range) => range.trim());
  const isValid = ranges.every(
    (range) => NAMED_RANGES.includes(range) || isAddressRange(range),
  );
  return isValid ? ranges : undefined;
}

/** Throws a `SetupError` that lists every bad value. */
export function readConfig(env: NodeJS.ProcessEnv): ApiConfig {
  const faults: string[] = [];

  function read<Value>(
    name: string,
    expected: string,
    parse: (text: string) => Value | undefined,
  ): Value | undefined {
    const text = env[name]?.trim();
    if (!text) return undefined;
    const value = parse(text);
    if (value === undefined) faults.push(`${name} must be ${expected}`);
    return value;
  }

  const readWhole = (name: string, min: number, max: number) =>
    read(name, `a whole number from ${min} to ${max}`, (text) =>
      /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max
        ? Number(text)
        : undefined,
    );

  if (!env.DATABASE_URL?.trim()) faults.push("DATABASE_URL is not set");
  const config: ApiConfig = {
    databaseUrl:
      read("DATABASE_URL", "a postgres:// address", parseDatabaseUrl) ?? "",
    host:
      read("HOST", "a host name or an IP address", (text) =>
        isIP(text) || /^[\w.-]+$/.test(text) ? text : undefined,
      ) ?? DEFAULTS.host,
    port: readWhole("PORT", 0, 65_535) ?? DEFAULTS.port,
    publicUrl:
      read("PUBLIC_URL", "a plain https:// address", parsePublicUrl) ??
      DEFAULTS.publicUrl,
    trustProxy:
      read(
        "TRUST_PROXY",
        `none, or a comma-separated list of addresses, CIDR ranges, ${NAMED_RANGES.join(", ")}`,
        parseProxies,
      ) ?? DEFAULTS.trustProxy,
    rateLimitPerMinute:
      readWhole("RATE_LIMIT_PER_MINUTE", 0, 1_000_000_000) ??
      DEFAULTS.rateLimitPerMinute,
    poolSize: readWhole("DATABASE_POOL_SIZE", 1, 500) ?? DEFAULTS.poolSize,
    responseCacheMb:
      readWhole("RESPONSE_CACHE_MB", 0, 65_536) ?? DEFAULTS.responseCacheMb,
    logLevel:
      read("LOG_LEVEL", `one of ${LOG_LEVELS.join(", ")}`, (text) =>
        LOG_LEVELS.find((level) => level === text.toLowerCase()),
      ) ?? DEFAULTS.logLevel,
  };
  if (faults.length > 0)
    throw new SetupError(["Check the environment:", ...faults].join("\n- "));
  return config;
}
