import { expect, test } from "vitest";
import { DEFAULTS, readConfig } from "./config.js";

const DATABASE_URL = "postgres:///piljido";

test("blank values take the defaults, and zero turns a feature off", () => {
  const env = {
    DATABASE_URL,
    PORT: " ",
    RESPONSE_CACHE_MB: "0",
    PUBLIC_URL: "https://piljido.example/api/",
    TRUST_PROXY: "loopback, 10.0.0.0/8",
  };
  expect(readConfig(env)).toEqual({
    ...DEFAULTS,
    databaseUrl: DATABASE_URL,
    responseCacheMb: 0,
    publicUrl: "https://piljido.example/api",
    trustProxy: ["loopback", "10.0.0.0/8"],
  });
});

test("every fault is listed at once", () => {
  const env = {
    PORT: "70000",
    HOST: "a b",
    PUBLIC_URL: "http://piljido.example",
    TRUST_PROXY: "true",
    DATABASE_POOL_SIZE: "0",
    RATE_LIMIT_PER_MINUTE: "-1",
    LOG_LEVEL: "loud",
  };
  for (const name of ["DATABASE_URL", ...Object.keys(env)])
    expect(() => readConfig(env)).toThrow(`- ${name} `);
});
