import { BackendError } from "./backend";

const TIMEOUT_MS = 10_000;

/** Gives a request ten seconds, its body included. Whatever breaks on the way counts as unreachable. */
export async function withTimeout<Result>(
  request: (signal: AbortSignal) => Promise<Result>,
  callerSignal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, TIMEOUT_MS);
  if (callerSignal?.aborted) abort();
  callerSignal?.addEventListener("abort", abort);
  try {
    return await request(controller.signal);
  } catch (cause) {
    if (cause instanceof BackendError || callerSignal?.aborted) throw cause;
    throw new BackendError("unreachable", "The server did not answer", {
      cause,
    });
  } finally {
    clearTimeout(timer);
    callerSignal?.removeEventListener("abort", abort);
  }
}
