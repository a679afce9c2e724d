import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { ROUTES } from "../../constants/routes";
import { pressButton } from "../support/controls";
import { createFakeServices } from "../support/createFakeServices";
import { buildAccount, buildAgencyLink, buildInspection, buildUser } from "../support/entities";
import { startFakeServer } from "../support/fakeServer";
import { renderApp } from "../support/renderApp";

const renderSettings = (options) =>
  renderApp({ account: buildAccount(), route: ROUTES.SETTINGS, ...options });

function patchUser({ body }) {
  const notificationSettings = {
    ...buildUser().notificationSettings,
    ...body.notificationSettings,
  };
  return { body: buildUser({ ...body, notificationSettings }) };
}

describe("profile", () => {
  function editField(label, text) {
    pressButton("Edit profile");
    fireEvent.changeText(screen.getByLabelText(label), text);
  }

  test("a saved name shows at once", async () => {
    const { apiUrl } = await startFakeServer({ "PATCH /me": patchUser });
    await renderSettings({ apiUrl });

    editField("Your name", "Samantha Rivera");
    pressButton("Save");

    expect(await screen.findByText("Samantha Rivera")).toBeOnTheScreen();
  });

  test("a short phone number gets an inline error", async () => {
    await renderSettings();

    editField("Phone (optional)", "555");
    pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(/7 to 15 digits/);
  });

  test("a failed save is shown and keeps the text", async () => {
    await renderSettings();

    editField("Your name", "Samantha Rivera");
    pressButton("Save");

    expect(await screen.findByRole("alert")).toHaveTextContent(/offline/);
    expect(screen.getByDisplayValue("Samantha Rivera")).toBeOnTheScreen();
  });

  test("closing with a change asks first", async () => {
    const { services } = await renderSettings();
    services.confirmAction.mockResolvedValue(false);

    editField("Your name", "Samantha Rivera");
    await act(async () => pressButton("Close"));

    expect(screen.getByDisplayValue("Samantha Rivera")).toBeOnTheScreen();
  });
});

test.each([
  [{}, "Linked"],
  [{ status: "expired" }, "Expired"],
  [{ syncErrorCode: "agency_unavailable" }, "Not responding"],
])("an agency link with %j shows %p and its freshness", async (fields, expectedStatus) => {
  const link = buildAgencyLink({ lastSyncAt: "2026-03-03T17:55:00Z", ...fields });

  await renderSettings({ account: buildAccount({ agencyLinks: [link] }) });

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  expect(screen.getByText(/Updated 5 minutes ago/)).toBeOnTheScreen();
});

describe("notifications", () => {
  async function renderWithPermission(permission) {
    const services = createFakeServices({ isOnline: false });
    services.pushGateway.permission = permission;
    await renderSettings({ services });
    return services;
  }

  test("a toggle saves only its own setting", async () => {
    const server = await startFakeServer({ "PATCH /me": patchUser });
    await renderSettings({ apiUrl: server.apiUrl });

    fireEvent.press(screen.getByRole("switch", { name: "Results" }));

    await waitFor(() => expect(server.getRequests("PATCH /me")).toHaveLength(1));
    expect(server.getRequests("PATCH /me")[0].body).toEqual({
      notificationSettings: { results: false },
    });
    expect(screen.getByRole("switch", { name: "Results" })).not.toBeChecked();
  });

  test("a toggle that cannot be saved reverts and says so", async () => {
    await renderSettings();

    fireEvent.press(screen.getByRole("switch", { name: "Results" }));

    expect(await screen.findByRole("alert")).toHaveTextContent(/Not saved/);
    expect(screen.getByRole("switch", { name: "Results" })).toBeChecked();
  });

  test("a denied permission leads to the system settings and is read again on return", async () => {
    const services = await renderWithPermission("denied");

    fireEvent.press(await screen.findByRole("button", { name: "Open settings" }));
    await act(async () => services.appState.setActive(false));
    services.pushGateway.permission = "granted";
    await act(async () => services.appState.setActive(true));

    expect(services.linking.openSettings).toHaveBeenCalled();
    expect(screen.queryByText(/Notifications are off/)).toBeNull();
  });

  test("an undetermined permission is requested on Turn on", async () => {
    const services = await renderWithPermission("undetermined");
    const turnOnButton = await screen.findByRole("button", { name: "Turn on" });
    const registerSpy = jest.spyOn(services.pushGateway, "register");

    fireEvent.press(turnOnButton);

    await waitFor(() => expect(registerSpy).toHaveBeenCalledTimes(1));
  });
});

describe("account", () => {
  test("Sign out warns of unsent items and returns to Sign in", async () => {
    const drafts = [buildInspection({ status: "draft", syncState: "pending" })];
    const { services } = await renderSettings({ account: buildAccount({ drafts }) });

    pressButton("Sign out");

    expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
    expect(services.confirmAction.mock.calls[0][0].message).toMatch(/1 draft/);
  });

  test("Delete account deletes it on the server after a confirmation", async () => {
    const server = await startFakeServer({ "DELETE /me": () => ({ status: 204 }) });
    await renderSettings({ apiUrl: server.apiUrl });

    pressButton("Delete account");

    expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
    expect(server.getRequests("DELETE /me")).toHaveLength(1);
  });

  test("Delete account offline says why it failed and stays signed in", async () => {
    await renderSettings();

    pressButton("Delete account");

    expect(await screen.findByRole("alert")).toHaveTextContent(/offline/);
    expect(screen.getByText("Sam Rivera")).toBeOnTheScreen();
  });
});

test("OpenStreetMap is credited for locations and drive times", async () => {
  await renderSettings();

  expect(await screen.findByText(/© OpenStreetMap contributors/)).toBeOnTheScreen();
});
