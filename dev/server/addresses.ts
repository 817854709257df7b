import { networkInterfaces } from "node:os";
import { SetupError } from "@piljido/database";
import getPort, { portNumbers } from "get-port";

export const LOOPBACK = "127.0.0.1";
export const EVERY_INTERFACE = "0.0.0.0";

/** The wanted port, or the next one that is free. */
export async function freePort(wanted: string, host: string): Promise<number> {
  const first = Number(wanted);
  if (!Number.isInteger(first) || first < 1024 || first > 65_000)
    throw new SetupError(
      `A port is a number from 1024 to 65000, not "${wanted}".`,
    );
  const port = await getPort({ host, port: portNumbers(first, first + 20) });
  if (port !== first) console.log(`Port ${first} is busy; using ${port}.`);
  return port;
}

export function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === "IPv4" && !network.internal);
  if (!found)
    throw new SetupError("--lan needs a network, and this machine is on none.");
  return found.address;
}
