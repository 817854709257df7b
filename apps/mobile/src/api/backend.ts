import type { Params, Reply, Route } from "./routes";

export interface Backend {
  /** Rejects with a `BackendError`. */
  get<Name extends Route>(
    route: Name,
    params: Params<Name>,
    signal?: AbortSignal,
  ): Promise<Reply<Name>>;
  /** The full address of a path on the server. */
  urlOf(path: string): string;
}

/** `unreachable` takes in timeouts, 5xx and 429; `refused` is any other 4xx but 404. */
export type FailureKind = "notFound" | "unreachable" | "refused";

export class BackendError extends Error {
  override readonly name = "BackendError";
  readonly kind: FailureKind;

  constructor(kind: FailureKind, message: string, options?: ErrorOptions) {
    super(message, options);
    this.kind = kind;
  }
}

export function failureOf(error: unknown): FailureKind {
  return error instanceof BackendError ? error.kind : "refused";
}
