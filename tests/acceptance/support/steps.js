/** What a user does on the screens. `scope` narrows a step to one of several phones. */
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { findButton, findHeading, queryButton } from "../../support/controls";

export { findButton, findHeading, queryButton };

/** React Navigation gives the items of its tab bar another role on each platform. */
export const TAB_BAR_ROLE = Platform.select({ ios: "button", android: "tab" });

/** Presses the control with role and name, once it is shown and enabled. */
export async function press(role, name, scope = screen) {
  fireEvent.press(await scope.findByRole(role, { name, disabled: false }));
}

export async function typeText(label, text, scope = screen) {
  fireEvent.changeText(await scope.findByLabelText(label), text);
}

export async function setAirplaneMode({ services }, isOn) {
  await act(async () => services.connectivity.setOnline(!isOn));
}

/** Goes back from every pushed screen, and opens the tab whose label starts with name. */
export async function openTab(name) {
  while (queryButton("Back")) {
    await press("button", "Back");
  }
  await press(TAB_BAR_ROLE, new RegExp(`^${name}(, \\d+ unread)?$`));
}

/** Opens a project from the Projects tab, and then its section if one is given. */
export async function openProject(address, section, scope = screen) {
  await press("button", new RegExp(`^${address},`), scope);
  if (section) await press("tab", section, scope);
}

/** Opens an inspection from the Inspections tab's Upcoming group. */
export async function openUpcomingInspection(name) {
  await openTab("Inspections");
  await press("button", name);
}

/** Fills in the request form of the open project. day is a label such as "Wed, Mar 3". */
export async function fillRequestForm(type, day) {
  await press("button", "Request inspection");
  await press("checkbox", type);
  await press("radio", new RegExp(`^${day},`));
}

export async function requestInspection(type, day) {
  await fillRequestForm(type, day);
  await press("button", `Request for ${day}`);
}

export async function sendMessage(text, scope = screen) {
  await typeText("Message", text, scope);
  await press("button", "Send", scope);
}
