import { act } from "@testing-library/react-native";

// The fixtures have fixed dates, so ages and NEW tags need a fixed today.
beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 9, 12) }));

/** Lets time pass on the fake clock, and the app catch up. */
export async function pass(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  // Each turn draws what the last one loaded, which may ask for more.
  for (let turn = 0; turn < 4; turn++)
    await act(() => jest.advanceTimersByTimeAsync(1));
}
