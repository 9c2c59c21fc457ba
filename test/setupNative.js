// UI libraries use their vendors' test doubles. Device capabilities are injected through createTestPlatform.
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
// The CommonJS build of this library evaluates every React Native export, which needs native modules.
jest.mock("@gorhom/bottom-sheet", () => require("@gorhom/bottom-sheet/src"));
require("react-native-gesture-handler/jestSetup");
require("react-native-reanimated").setUpTests();
// The bottom sheet passes web-only dependency arrays, and Reanimated warns about each one.
const { configureReanimatedLogger, ReanimatedLogLevel } = require("react-native-reanimated");
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
