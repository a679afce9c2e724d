/** Queries and presses of controls by role and accessible name. */

import { act, fireEvent, screen } from "@testing-library/react-native";

export const getButton = (name) => screen.getByRole("button", { name });
export const queryButton = (name) => screen.queryByRole("button", { name });
export const findButton = (name) => screen.findByRole("button", { name });
export const findHeading = (name) => screen.findByRole("heading", { name });

/** Presses a button that is already shown, without waiting for what the press starts. */
export const pressButton = (name) => fireEvent.press(getButton(name));

/** Presses the control with role and name once it is shown, and flushes the resulting updates. */
export async function press(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
