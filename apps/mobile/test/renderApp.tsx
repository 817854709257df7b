import { act, render } from "@testing-library/react-native";
import { getLinkingURL } from "expo-linking";
import { Linking, View } from "react-native";
import App from "../App";
import { createBackendStreetImages } from "../src/api/streetImages";
import { useMapSelection } from "../src/stores/mapSelection";
import { hideToast } from "../src/stores/toast";
import { createStandIn } from "./standIn";

beforeEach(() => jest.useFakeTimers());

/** Lets time pass on the fake clock, and the app catch up. */
export async function pass(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  // Each turn draws what the last one loaded, which may ask for more.
  for (let turn = 0; turn < 4; turn++)
    await act(() => jest.advanceTimersByTimeAsync(1));
}

/** The map's props are on the element with the test id `map`. */
const MapView = (props) => <View testID="map" {...props} />;

/** Starts the whole app in English, from `url` if given. Unmount and call again to restart it. */
export async function renderApp({
  backend = createStandIn(),
  url = null,
  ...overrides
} = {}) {
  getLinkingURL.mockReturnValue(url);
  useMapSelection.setState(useMapSelection.getInitialState());
  hideToast();
  const parts = {
    backend,
    MapView,
    streetImages: createBackendStreetImages(backend),
    share: jest.fn(async () => {}),
    saveFile: jest.fn(async () => {}),
    ...overrides,
  };
  const { unmount } = render(<App {...parts} />);
  await pass();
  return { ...parts, unmount };
}

/** Hands a link to the running app. */
export async function receiveLink(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  act(() => listener({ url }));
  await pass();
}
