import { Profiler } from "react";
import { pass, renderApp } from "./renderApp";
import { fixtures } from "./standIn";

// Midnight is a reason to render.
beforeEach(() => jest.setSystemTime(new Date(2026, 8, 1, 12)));

test.each([
  "",
  `parcel/${fixtures.parcel.pnu}`,
  `zone/${fixtures.zone.id}`,
  "zones",
  "saved",
  "settings",
])(
  "left alone on app://%s, the app neither renders nor asks the server",
  async (path) => {
    const onRender = jest.fn();
    const { backend } = await renderApp({
      url: `app://${path}`,
      wrapper: (props) => <Profiler id="app" onRender={onRender} {...props} />,
    });
    await pass(5_000);
    expect(onRender).toHaveBeenCalled();

    onRender.mockClear();
    const requests = jest.spyOn(backend, "get");
    await pass(10 * 60_000);
    expect(onRender).not.toHaveBeenCalled();
    expect(requests).not.toHaveBeenCalled();
  },
);
