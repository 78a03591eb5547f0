// Stand-ins for the native modules that jest-expo does not cover.
/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock's factories cannot import */
import "react-native-gesture-handler/jestSetup";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock("socket.io-client", () => ({ io: () => require("./fakeSocket").fakeSocket }));

// The screen is tall, so that a list draws every item that a test gives it.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(4000),
    measureFirstChildLayout: box(0),
    measureItemLayout: box(100),
  };
});

jest.mock("@expo/vector-icons/Feather", () => require("react-native").View);

jest.mock("expo-crypto", () => ({ getRandomBytes: require("node:crypto").randomBytes }));

jest.mock("expo-linking", () => ({
  createURL: () => "lineup://",
  getLinkingURL: jest.fn(() => null),
  addEventListener: jest.fn(),
  openURL: jest.fn(),
  openSettings: jest.fn(),
}));

jest.mock("expo-secure-store", () => {
  const keychain = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void keychain.set(key, value),
    deleteItemAsync: async (key: string) => void keychain.delete(key),
  };
});

jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));

jest.mock("expo-web-browser", () => ({
  openBrowserAsync: jest.fn(async () => ({ type: "cancel" })),
}));

jest.mock("expo-video", () => require("./fakeMedia").video);
jest.mock("expo-image-picker", () => require("./fakeMedia").picker);
jest.mock("expo-file-system", () => require("./fakeMedia").fileSystem);
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

jest.mock("react-native-maps", () => {
  const { View, Pressable } = require("react-native");
  class MapView extends require("react").Component {
    animateToRegion = jest.fn();
    render = () => <View testID="native-map" {...this.props} />;
  }
  return { __esModule: true, default: MapView, Marker: Pressable };
});

jest.mock("expo-notifications", () => require("./fakeNotifications"));
