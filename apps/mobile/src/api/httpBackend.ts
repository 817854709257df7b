import { BackendError, type Backend, type FailureKind } from "./backend";
import { pathOf, type Params, type Reply, type Route } from "./routes";
import { withTimeout } from "./timeout";

function failureOfStatus(status: number): FailureKind {
  if (status === 404) return "notFound";
  return status >= 500 || status === 429 || status === 408
    ? "unreachable"
    : "refused";
}

export function createHttpBackend(baseUrl: string): Backend {
  const urlOf = (path: string) => baseUrl.replace(/\/$/, "") + path;
  return {
    urlOf,
    get: <Name extends Route>(
      route: Name,
      params: Params<Name>,
      callerSignal?: AbortSignal,
    ) =>
      withTimeout(async (signal) => {
        const response = await fetch(urlOf(pathOf(route, params)), {
          signal,
          headers: { Accept: "application/json" },
        });
        // Our server's failures are JSON too. Any other page comes from something in between.
        const body: unknown = await response.json();
        if (!response.ok) {
          throw new BackendError(
            failureOfStatus(response.status),
            `The server answered ${response.status}`,
          );
        }
        return body as Reply<Name>;
      }, callerSignal),
  };
}
