import { AppState, type NativeEventSubscription } from "react-native";

const MINUTE_MS = 60_000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;
let resume: NativeEventSubscription | undefined;

function tick(): void {
  clearTimeout(timer);
  timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  listeners.forEach((listener) => listener());
}

/** Calls back on each full minute and when the app resumes. All listeners share one timer. */
export function subscribeToMinutes(listener: () => void): () => void {
  if (listeners.size === 0) {
    tick();
    resume = AppState.addEventListener("change", tick);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearTimeout(timer);
    resume?.remove();
  };
}
