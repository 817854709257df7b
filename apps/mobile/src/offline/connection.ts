import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { createStore } from "zustand";

const RETRY_MS = 5_000;

/**
 * Knows whether the server answers. NetInfo only prompts a check: it can say offline while the
 * server is in reach, and online while it is down.
 */
export function createConnection(
  probe: () => Promise<boolean>,
  onReachable: () => void,
) {
  const store = createStore(() => ({ isOffline: false }));
  let isWatching = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let latestCheck = 0;

  async function check(): Promise<boolean> {
    const thisCheck = ++latestCheck;
    const answers = await probe();
    if (!isWatching || thisCheck !== latestCheck) return false;
    store.setState({ isOffline: !answers });
    return answers;
  }

  function retryLater(): void {
    clearTimeout(retryTimer);
    if (isWatching) retryTimer = setTimeout(() => void recover(), RETRY_MS);
  }

  function stopRetrying(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  async function recover(): Promise<void> {
    // Coming back to the foreground starts the checks again.
    if (AppState.currentState === "background") return;
    if (!(await check())) return retryLater();
    stopRetrying();
    onReachable();
  }

  return {
    store,
    /** The retry waits even if the server answers, so that one failing route cannot spin. */
    reportFailure(): void {
      if (retryTimer !== undefined || !isWatching) return;
      retryLater();
      void check();
    },
    watch(): () => void {
      isWatching = true;
      let wasConnected = true;
      const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected === null || isConnected === wasConnected) return;
        wasConnected = isConnected;
        void recover();
      });
      const appState = AppState.addEventListener("change", (state) => {
        if (state === "active") void recover();
      });
      return () => {
        isWatching = false;
        stopRetrying();
        stopNetInfo();
        appState.remove();
      };
    },
  };
}
