import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import ErrorBoundary from "../../../components/ui/ErrorBoundary";

afterEach(() => jest.restoreAllMocks());

test("Restart mounts the children again after a render error", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error("render failed");
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  fireEvent.press(await screen.findByRole("button", { name: "Restart Greentag" }));

  expect(screen.getByText("Recovered")).toBeOnTheScreen();
});
