import { act, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { pass } from "../../test/clock";
import { DealStatusTags } from "./DealStatusTags";

const deal = { confirmedAt: "2026-09-01", status: "active" };

function setClock(localTime, utcOffsetHours) {
  jest.setSystemTime(Date.parse(`${localTime}Z`) - utcOffsetHours * 3_600_000);
  jest
    .spyOn(Date.prototype, "getTimezoneOffset")
    .mockReturnValue(-utcOffsetHours * 60);
}

test.each([
  ["Seoul", 9],
  ["London", 1],
  ["Los Angeles", -7],
  ["Kathmandu", 5.75],
  ["Kiritimati", 14],
])(
  "NEW lasts until the day of confirmation ends in %s",
  async (_place, offset) => {
    setClock("2026-08-31T23:59:30", offset);
    render(<DealStatusTags deal={deal} />);
    expect(screen.getByText("NEW")).toBeOnTheScreen();
    await pass(30_000);
    expect(screen.getByText("NEW")).toBeOnTheScreen();
    await pass(86_399_000);
    expect(screen.getByText("NEW")).toBeOnTheScreen();
    await pass(1_000);
    expect(screen.queryByText("NEW")).toBeNull();
  },
);

test("NEW is gone when the app resumes the next day", () => {
  setClock("2026-09-01T22:00:00", 9);
  render(<DealStatusTags deal={deal} />);
  setClock("2026-09-02T07:00:00", 9);
  act(() => AppState.addEventListener.mock.lastCall[1]("active"));
  expect(screen.queryByText("NEW")).toBeNull();
});
