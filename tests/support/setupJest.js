import { configure } from "@testing-library/react-native";

// The first render of a test file also transforms every module that it loads lazily.
jest.setTimeout(60_000);
configure({ asyncUtilTimeout: 10_000 });

// The library's own mock: the real provider renders nothing until a native layout event arrives.
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
