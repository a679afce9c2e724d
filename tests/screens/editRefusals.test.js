import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { ROUTES } from "../../constants/routes";
import { press } from "../support/controls";
import { createErrorResponse } from "../support/fakeServer";
import { buildFailed } from "../support/inspectionBuilders";
import { openScreen } from "../support/openScreen";

const PROJECT_PARAMS = { projectId: "project-1" };
const NICKNAME_MESSAGE = /^The nickname “Garcia kitchen” wasn’t saved\. Your sign-in/;
const refuseEdit = () => createErrorResponse(409, "link_expired");

async function saveRefusedNickname() {
  const handlers = { "PATCH /projects/project-1": refuseEdit };
  const app = await openScreen(ROUTES.PROJECT_DETAIL, PROJECT_PARAMS, { handlers });
  await press("button", "Edit nickname");
  fireEvent.changeText(screen.getByLabelText("Nickname"), "Garcia kitchen");
  await press("button", "Save");
  await screen.findByText(NICKNAME_MESSAGE);
  return app;
}

test("a refused nickname is undone, and the reason survives a restart", async () => {
  const app = await saveRefusedNickname();

  await app.restart({ route: ROUTES.PROJECT_DETAIL, params: PROJECT_PARAMS });

  expect(screen.getByText(NICKNAME_MESSAGE)).toBeVisible();
  expect(screen.getByRole("heading", { name: "412 Maple Ave" })).toBeVisible();
});

test("OK dismisses the reason", async () => {
  await saveRefusedNickname();

  await press("button", "OK");

  await waitFor(() => expect(screen.queryByText(NICKNAME_MESSAGE)).toBeNull());
});

test("a refused correction is unticked, with the reason", async () => {
  await openScreen(
    ROUTES.INSPECTION_DETAIL,
    { inspectionId: "inspection-1" },
    {
      inspections: [buildFailed({ failedItems: ["Hangers missing"], fixedItems: [] })],
      handlers: { "PUT /inspections/inspection-1/corrections": refuseEdit },
    },
  );

  await press("checkbox", "Hangers missing");

  expect(await screen.findByText(/“Hangers missing” wasn’t saved\. Your sign-in/)).toBeVisible();
  expect(screen.getByRole("checkbox", { name: "Hangers missing" })).not.toBeChecked();
});
