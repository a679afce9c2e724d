import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { ROUTES } from "../../constants/routes";
import { buildAccount, buildProject, NOW } from "../support/entities";
import { createFakeLocation } from "../support/fakes/deviceState";
import { createErrorResponse, startFakeServer } from "../support/fakeServer";
import { renderApp } from "../support/renderApp";

const ROUTE_INFO = { projectId: "project-1", distanceM: 9978, durationS: 840, fetchedAt: NOW };
// 0.1 degrees of latitude, or 6.9 miles, south of the project.
const POSITION = { lat: 38.34, lng: -122.71 };

async function renderOverview({ permission, project, handlers, ...serviceOverrides }) {
  const server = await startFakeServer({ "GET /route": () => ({ body: ROUTE_INFO }), ...handlers });
  const app = await renderApp({
    account: buildAccount({ projects: [buildProject(project)] }),
    route: ROUTES.PROJECT_DETAIL,
    params: { projectId: "project-1" },
    apiUrl: server.apiUrl,
    location: Object.assign(createFakeLocation(), { permission, position: POSITION }),
    ...serviceOverrides,
  });
  return { ...app, server };
}

test("with the permission, the distance and drive time come from the server", async () => {
  const { server } = await renderOverview({ permission: "granted" });

  expect(await screen.findByText("6.2 mi · 14 min drive")).toBeOnTheScreen();
  expect(server.getRequests("GET /route")[0].query).toMatchObject({ originLat: "38.34" });
});

test("the permission is asked only after a tap on the drive time button", async () => {
  const { services } = await renderOverview({ permission: "undetermined" });
  const button = await screen.findByRole("button", { name: "Show drive time from here" });
  expect(services.location.promptCount).toBe(0);

  fireEvent.press(button);

  expect(await screen.findByText("6.2 mi · 14 min drive")).toBeOnTheScreen();
});

test("without the permission, Directions opens the address and no drive time shows", async () => {
  const { services, server } = await renderOverview({ permission: "denied" });

  fireEvent.press(screen.getByRole("button", { name: "Directions" }));

  expect(services.linking.openURL).toHaveBeenCalledWith(
    expect.stringContaining(encodeURIComponent("412 Maple Ave, Alder, CA 95401")),
  );
  expect(screen.queryByText(/drive/)).toBeNull();
  expect(server.getRequests("GET /route")).toEqual([]);
});

test("a permission revoked in the background hides the drive time", async () => {
  const { services } = await renderOverview({ permission: "granted" });
  await screen.findByText(/14 min drive/);

  await act(async () => services.appState.setActive(false));
  services.location.permission = "denied";
  await act(async () => services.appState.setActive(true));

  expect(screen.queryByText(/drive/)).toBeNull();
});

test("when routing fails, the straight-line distance shows without a drive time", async () => {
  const { server } = await renderOverview({
    permission: "granted",
    handlers: { "GET /route": () => createErrorResponse(503, "service_unavailable") },
  });
  await waitFor(() => expect(server.getRequests("GET /route")).not.toEqual([]));

  expect(screen.getByText("6.9 mi in a straight line")).toBeOnTheScreen();
  expect(screen.queryByText(/drive/)).toBeNull();
});

test("a project without coordinates is geocoded for the map", async () => {
  await renderOverview({
    permission: "denied",
    project: { lat: null, lng: null },
    handlers: { "GET /geocode": () => ({ body: { lat: 38.5, lng: -122.8 } }) },
  });

  expect(await screen.findByTestId("site-map")).toHaveProp("lat", 38.5);
});

test("a build without a Maps key shows the address card with Directions", async () => {
  await renderOverview({ permission: "denied", MapView: null });

  expect(screen.queryByLabelText("Map of the job site")).toBeNull();
  expect(screen.getByText("Alder, CA")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Directions" })).toBeOnTheScreen();
});

test("a project with neither address nor coordinates has no Directions", async () => {
  await renderOverview({ permission: "denied", project: { address: null, lat: null, lng: null } });

  expect(screen.queryByRole("button", { name: "Directions" })).toBeNull();
});

test("without a maps app, the address is offered for sharing", async () => {
  const { services } = await renderOverview({ permission: "denied" });
  services.linking.openURL.mockRejectedValue(new Error("No Activity found"));

  fireEvent.press(screen.getByRole("button", { name: "Directions" }));

  await waitFor(() =>
    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.objectContaining({ message: "412 Maple Ave, Alder, CA 95401" }),
    ),
  );
});
