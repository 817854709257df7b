import { launchChromium } from "@piljido/dev/server";
import { addDays } from "@piljido/domain";
import type { BrowserContextOptions, Page } from "playwright-core";
import { afterAll, expect, inject, onTestFinished } from "vitest";
import { town } from "./town.js";

export const VIEWPORTS = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  wide: { width: 1280, height: 800 },
};

const LOCAL_HOSTS = ["localhost", "127.0.0.1", ""];

/** What the browser itself logs for each request made while offline. */
const OFFLINE = /net::ERR_INTERNET_DISCONNECTED/;

const LEFT_FAR_AWAY = {
  name: "piljido.store.settings",
  value: JSON.stringify({
    version: 1,
    data: { lastCamera: { center: [128, 36], zoom: 12 } },
  }),
};

interface AppOptions extends BrowserContextOptions {
  path?: string;
  language?: "en" | "ko";
  /** Starts the device's clock this many days after the town's today. */
  daysLater?: number;
  /** The map was last left far from the town, which spares drawing it until the test goes there. */
  farAway?: boolean;
  /** Console errors that the test brings about on purpose. */
  expectedErrors?: RegExp[];
}

let browser;
afterAll(async () => (await browser)?.close());

/** Noon in Seoul, some days after the town's today. The clock runs on from there. */
export function setDaysLater(page: Page, days: number) {
  return page.clock.setSystemTime(
    `${addDays(town.today, days)}T12:00:00+09:00`,
  );
}

export function setOffline(page: Page, offline = true) {
  return page.context().setOffline(offline);
}

/** Opens a fresh install for one test, which fails if the app logs an error or asks another host for anything. */
export async function openApp({
  path = "/",
  language = "en",
  daysLater,
  farAway,
  expectedErrors = [],
  ...options
}: AppOptions = {}): Promise<Page> {
  browser ??= launchChromium();
  const { appUrl } = inject("addresses");
  const context = await (
    await browser
  ).newContext({
    baseURL: appUrl,
    storageState: farAway
      ? {
          cookies: [],
          origins: [{ origin: appUrl, localStorage: [LEFT_FAR_AWAY] }],
        }
      : undefined,
    locale: language === "ko" ? "ko-KR" : "en-US",
    timezoneId: "Asia/Seoul",
    viewport: VIEWPORTS.phone,
    ...options,
  });
  context.setDefaultTimeout(90_000);
  const faults = [];
  context.on(
    "console",
    (message) =>
      message.type() === "error" &&
      faults.push(`${message.text()} (${message.location().url})`),
  );
  context.on("weberror", (failure) => faults.push(failure.error().stack));
  context.on(
    "request",
    (request) =>
      LOCAL_HOSTS.includes(new URL(request.url()).hostname) ||
      faults.push(`Request to ${request.url()}`),
  );
  onTestFinished(async () => {
    const unexpected = faults.filter(
      (fault) =>
        ![OFFLINE, ...expectedErrors].some((pattern) => pattern.test(fault)),
    );
    await context.close();
    expect(unexpected, "console errors and outside requests").toEqual([]);
  });

  const page = await context.newPage();
  if (daysLater !== undefined) await setDaysLater(page, daysLater);
  await page.goto(path);
  return page;
}
