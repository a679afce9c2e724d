import { screen } from "@testing-library/react-native";

import { press } from "../support/controls";
import { buildAccount, buildInspection } from "../support/entities";
import { createErrorResponse, createSyncResponse } from "../support/fakeServer";
import { signInOnNewPhone } from "../support/openScreen";

const DETAIL_PARAMS = { inspectionId: "inspection-1" };

async function openBeforeFirstSync(route, params, handleSync) {
  const { navigate, server } = await signInOnNewPhone(handleSync);
  await navigate(route, params);
  return server;
}

test.each([
  ["Inspections", undefined, "Loading inspections"],
  ["InspectionDetail", DETAIL_PARAMS, "Loading inspection"],
  ["RescheduleInspection", DETAIL_PARAMS, "Loading inspection"],
  ["PermitHistory", { permitId: "permit-1" }, "Loading permit"],
  ["RequestInspection", { projectId: "project-1" }, "Loading project"],
])("%s shows skeletons until the first sync", async (route, params, expectedLabel) => {
  await openBeforeFirstSync(route, params, () => new Promise(() => {}));

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test.each([
  ["Inspections", undefined, "Couldn’t load your inspections"],
  ["InspectionDetail", DETAIL_PARAMS, "Couldn’t load this inspection"],
])("%s retries a failed first sync", async (route, params, expectedTitle) => {
  const server = await openBeforeFirstSync(route, params, () =>
    createErrorResponse(500, "server_error"),
  );
  await screen.findByText(expectedTitle);
  const changes = buildAccount({ inspections: [buildInspection()] });
  server.handlers["GET /sync"] = () => createSyncResponse({ changes });
  server.handlers["POST /sync/refresh"] = () => ({ status: 202 });

  await press("button", "Try again");

  expect(await screen.findByText("Requested")).toBeVisible();
});
