import { act } from "@testing-library/react-native";

beforeEach(() =>
  jest.useFakeTimers({
    // The fixtures have fixed dates, so ages and NEW tags need a fixed today.
    now: new Date(2027, 0, 9, 12),
    // React Native's stand-in for frames is a timer of 0 ms, which is faked in turn.
    doNotFake: ["requestAnimationFrame", "cancelAnimationFrame"],
  }),
);

/** Lets time pass on the fake clock, and the app catch up. */
export async function pass(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  // Each turn draws what the last one loaded, which may ask for more.
  for (let turn = 0; turn < 4; turn++)
    await act(() => jest.advanceTimersByTimeAsync(1));
}
