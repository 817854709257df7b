import { act } from "@testing-library/react-native";

beforeEach(() => jest.useFakeTimers());

/** Lets time pass on the fake clock, and the app catch up. */
export async function pass(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  // Each turn draws what the last one loaded, which may ask for more.
  for (let turn = 0; turn < 4; turn++)
    await act(() => jest.advanceTimersByTimeAsync(1));
}
