import { spawn } from "node:child_process";
import { setTimeout as sleep } from "node:timers/promises";
import { SetupError } from "@piljido/database";

const KEPT_OUTPUT_CHARS = 6000;
const START_LIMIT_MS = 300_000;

export type Child = ReturnType<typeof startNode>;

/** Runs a Node program that ends when this one does. Its output is shown only if it fails. */
export function startNode(
  title: string,
  args: string[],
  { cwd, env }: { cwd?: string; env: NodeJS.ProcessEnv },
) {
  const child = spawn(process.execPath, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ["ignore", "pipe", "pipe"],
  });
  const streams = [child.stdout, child.stderr];
  let output = "";
  for (const stream of streams)
    stream
      .setEncoding("utf8")
      .on(
        "data",
        (text: string) => (output = (output + text).slice(-KEPT_OUTPUT_CHARS)),
      );

  const kill = () => void child.kill();
  process.once("exit", kill);
  const ended = new Promise<number | null>((resolve) =>
    child.once("exit", resolve),
  ).finally(() => process.off("exit", kill));
  const failure = (what: string) =>
    new SetupError(`${title} ${what}:\n${output.trim()}`);

  return {
    ended,
    failure,
    /** Shows the output from now on. */
    relay: () => streams.forEach((stream) => stream.pipe(process.stdout)),
    async stop() {
      kill();
      await ended;
    },
    /** The first reply from an address that the program is about to serve. */
    async replyFrom(url: string): Promise<Response> {
      const signal = AbortSignal.timeout(START_LIMIT_MS);
      while (
        child.exitCode === null &&
        child.signalCode === null &&
        !signal.aborted
      ) {
        const reply = await fetch(url, { signal }).catch(() => sleep(200));
        if (reply) return reply;
      }
      kill();
      throw failure("did not start");
    },
  };
}
