import { screen } from "@testing-library/react-native";

import { connectToStack } from "../support/stack/connectToStack";
import { createFakeLocation } from "../support/fakes/deviceState";
import { startPhone } from "./support/phones";
import { findButton, findHeading, openProject, press, typeText } from "./support/steps";

const stack = connectToStack();

test("a nickname reaches the server", async () => {
  const { record, contractor } = await startPhone(stack, [{ agencyId: "riverton" }]);
  await openProject(record.address);

  await press("button", "Edit nickname");
  await typeText("Nickname", "Lake house");
  await press("button", "Save");

  expect(await findHeading("Lake house")).toBeVisible();
  const project = await contractor.waitForEntity("projects", ({ nickname }) => nickname);
  expect(project.nickname).toBe("Lake house");
});

test("a notification toggle reaches the server", async () => {
  const { contractor } = await startPhone(stack, []);
  await press("button", "Settings");

  await press("switch", "Results");

  const isChanged = ({ notificationSettings }) => !notificationSettings.results;
  const user = await contractor.waitForEntity("users", isChanged);
  expect(user.notificationSettings).toMatchObject({ results: false, messages: true });
});

test("a site without coordinates gets a map and a drive time", async () => {
  const position = { lat: 44.08, lng: -117.02 };
  const location = Object.assign(createFakeLocation(), { position });
  const records = [{ agencyId: "riverton", hasCoordinates: false }];
  const { record } = await startPhone(stack, records, { location });
  await openProject(record.address);

  await press("button", "Show drive time from here");

  expect(await screen.findByText(/^[\d.]+ mi · \d+ min drive$/)).toBeVisible();
  expect(await screen.findByLabelText("Map of the job site")).toBeVisible();
});

test("deleting the account returns to Sign in and leaves no cache", async () => {
  const { services, contractor } = await startPhone(stack, []);
  await press("button", "Settings");

  await press("button", "Delete account");

  expect(await findButton("Sign in")).toBeVisible();
  expect(services.sqlite.getDatabaseNames()).toEqual([]);
  await expect(contractor.listEntities("users")).rejects.toMatchObject({ status: 401 });
});
