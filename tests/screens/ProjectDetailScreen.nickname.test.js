import { fireEvent, screen } from "@testing-library/react-native";

import { ROUTES } from "../../constants/routes";
import { press } from "../support/controls";
import { buildAccount, buildProject } from "../support/entities";
import { renderApp } from "../support/renderApp";

async function typeNickname(text, project) {
  const app = await renderApp({
    account: buildAccount({ projects: [buildProject(project)] }),
    route: ROUTES.PROJECT_DETAIL,
    params: { projectId: "project-1" },
  });
  fireEvent.press(screen.getByRole("button", { name: "Edit nickname" }));
  fireEvent.changeText(screen.getByLabelText("Nickname"), text);
  return app;
}

test("a nickname saved offline becomes the title, above the address", async () => {
  await typeNickname("  Garcia kitchen ");

  await press("button", "Save");

  expect(await screen.findByRole("heading", { name: "Garcia kitchen" })).toBeOnTheScreen();
  expect(screen.getByText("412 Maple Ave")).toBeOnTheScreen();
});

test("a nickname survives a restart and is found by the Projects search", async () => {
  const app = await typeNickname("Garcia kitchen");
  await press("button", "Save");

  await app.restart();
  fireEvent.changeText(screen.getByRole("searchbox"), "garcia");

  expect(await screen.findByText("Garcia kitchen")).toBeOnTheScreen();
});

test("an empty nickname restores the address as the title", async () => {
  await typeNickname("", { nickname: "Garcia kitchen" });

  await press("button", "Save");

  expect(await screen.findByRole("heading", { name: "412 Maple Ave" })).toBeOnTheScreen();
});

test("a nickname of 61 characters has an inline error and cannot be saved", async () => {
  await typeNickname("a".repeat(61));

  expect(screen.getByText("Nicknames can have up to 60 characters.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("closing the sheet keeps the typed text unless the user confirms", async () => {
  const { services } = await typeNickname("Garcia kitchen");
  services.confirmAction.mockResolvedValue(false);

  await press("button", "Close");

  expect(screen.getByLabelText("Nickname")).toHaveDisplayValue("Garcia kitchen");
});
