import { configure } from "@testing-library/react-native";

// The first render of a test file also transforms every module that it loads lazily.
jest.setTimeout(60_000);
configure({ asyncUtilTimeout: 10_000 });

// The library's own mock: the real provider renders nothing until a native layout event arrives.
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// These library components update themselves from their own timers, which no test can wrap in act.
const TIMER_DRIVEN_COMPONENTS = ["Badge", "BottomTabView", "VirtualizedList"];
const logError = console.error;
console.error = (message, ...values) => {
  const isActWarning = String(message).includes("was not wrapped in act");
  if (!isActWarning || !TIMER_DRIVEN_COMPONENTS.includes(values[0])) {
    logError(message, ...values);
  }
};
