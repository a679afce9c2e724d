import { Alert } from "react-native";

import { confirmAction } from "../../gateways/confirmAction";

function openDialog() {
  const alert = jest.spyOn(Alert, "alert").mockImplementation(() => {});
  const result = confirmAction({ title: "Discard?", confirmLabel: "Discard" });
  const [, , buttons, options] = alert.mock.lastCall;
  return { result, buttons, options };
}

test.each([
  ["Discard", true],
  ["Cancel", false],
])("pressing %s resolves with %s", async (label, expected) => {
  const { result, buttons } = openDialog();

  buttons.find((button) => button.text === label).onPress();

  expect(await result).toBe(expected);
});

test("dismissing the dialog resolves with false", async () => {
  const { result, options } = openDialog();

  options.onDismiss();

  expect(await result).toBe(false);
});
