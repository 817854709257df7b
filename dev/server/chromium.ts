import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { SetupError } from "@piljido/database";
import { chromium, type Browser } from "playwright-core";

const PROGRAMS = ["chromium", "chromium-browser", "google-chrome"];
const FLAGS = [
  "--disable-gpu",
  "--disable-quic",
  "--no-first-run",
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
];

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = "" } = process.env;
  const onPath = PROGRAMS.flatMap((program) =>
    PATH.split(delimiter).map((folder) => join(folder, program)),
  );
  const found = (CHROMIUM_PATH ? [CHROMIUM_PATH] : onPath).find(existsSync);
  if (!found)
    throw new SetupError(
      "Chromium was not found. Install it (Debian: chromium), or set CHROMIUM_PATH to Chromium or Chrome.",
    );
  return found;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium(), args: FLAGS });
}
