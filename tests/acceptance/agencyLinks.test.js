import { act, screen, waitFor } from "@testing-library/react-native";

import { connectToStack } from "../support/stack/connectToStack";
import { listOpenInspections, startPhone, waitForNotification } from "./support/phones";
import {
  findButton,
  findHeading,
  openProject,
  openTab,
  press,
  queryButton,
  requestInspection,
} from "./support/steps";

const stack = connectToStack();
const { control } = stack;

test("an expired link is re-linked, and the other agency works meanwhile", async () => {
  const phone = await startPhone(stack, [{ agencyId: "riverton" }, { agencyId: "marlow" }]);
  const [rivertonRecord, marlowRecord] = phone.records;
  const expiredRow = new RegExp(`^${rivertonRecord.address}, .*agency link expired`);
  await findButton(new RegExp(`^${rivertonRecord.address},`));

  await control.revokeTokens({ login: phone.contractor.email, agencyId: "riverton" });
  await act(() => screen.getByTestId("project-list").props.onRefresh());

  expect(await findButton(expiredRow)).toBeVisible();
  await waitForNotification(phone, /City of Riverton/);
  await openProject(marlowRecord.address);
  await requestInspection("Framing", "Wed, Mar 3");
  await findHeading("Requested");
  expect(await listOpenInspections(stack, marlowRecord)).toHaveLength(1);

  await openTab("Projects");
  await press("button", "Re-link agency, City of Riverton");

  await waitFor(() => expect(queryButton(expiredRow)).not.toBeOnTheScreen());
  await openProject(rivertonRecord.address);
  await requestInspection("Framing", "Wed, Mar 3");
  await findHeading("Scheduled");
  expect(await listOpenInspections(stack, rivertonRecord)).toHaveLength(1);
});

test("unlinking removes the agency's projects, and linking again brings them back", async () => {
  const { record } = await startPhone(stack, [{ agencyId: "riverton" }]);
  const projectRow = new RegExp(`^${record.address},`);
  await findButton(projectRow);
  await press("button", "Settings");

  await press("button", "Unlink City of Riverton");
  await screen.findByText("No agencies linked yet");
  await openTab("Projects");

  expect(queryButton(projectRow)).not.toBeOnTheScreen();

  await press("button", "Link an agency");
  await press("button", /^Link City of Riverton/);
  await findButton("Unlink City of Riverton");
  await press("button", "Go to Projects");

  expect(await findButton(projectRow)).toBeVisible();
});
