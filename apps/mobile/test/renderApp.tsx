import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { getLinkingURL } from "expo-linking";
import { Linking, View } from "react-native";
import App from "../App";
import { createBackendStreetImages } from "../src/api/streetImages";
import { useMapSelection } from "../src/stores/mapSelection";
import { hideToast } from "../src/stores/toast";
import { pass } from "./clock";
import { createStandIn } from "./standIn";

export { pass };

export async function press(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass();
}

/** The map's props are on the element with the test id `map`. */
const MapView = (props) => <View testID="map" {...props} />;

/** Starts the whole app in English, from `url` if given. Unmount and call again to restart it. */
export async function renderApp({
  backend = createStandIn(),
  url = null,
  wrapper,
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
  const { unmount } = render(<App {...parts} />, { wrapper });
  await pass();
  return { ...parts, unmount };
}

/** Hands a link to the running app. */
export async function receiveLink(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  act(() => listener({ url }));
  await pass();
}
