import { act, fireEvent, screen } from "@testing-library/react-native";

import { findHeading } from "../support/controls";
import { createFakeServices } from "../support/createFakeServices";
import { buildAccount, buildInspection, buildMessage, NOW } from "../support/entities";
import { renderApp } from "../support/renderApp";
import { THREAD_ROUTE, typeMessage } from "../support/renderThread";

const account = buildAccount({ inspections: [buildInspection()], messages: [buildMessage()] });
const createOfflineServices = () => createFakeServices({ now: NOW, isOnline: false });

test("the Messages tab carries the unread count", async () => {
  await renderApp({ account });

  expect(screen.getByLabelText("Messages, 1 unread")).toHaveTextContent(/1/);
});

test.each([
  [{ inspectionId: "inspection-1" }, "Framing"],
  [{ threadId: "thread-1" }, "Dana Whitfield"],
  [{ agencyId: "agency-1" }, "Link agencies"],
])("a tap on a notification with %j opens %p", async (data, expectedHeading) => {
  const { services } = await renderApp({ account });

  await act(async () => services.pushGateway.tap({ data }));

  expect(await findHeading(expectedHeading)).toBeOnTheScreen();
});

test("a tap that launches the app opens its screen above the tabs", async () => {
  const services = createOfflineServices();
  services.pushGateway.tap({ data: { inspectionId: "inspection-1" } });

  await renderApp({ account, services });

  expect(await findHeading("Framing")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Back" }));
  expect(await findHeading("Projects")).toBeOnTheScreen();
});

test("a deep link opens its screen in a running app", async () => {
  const { services } = await renderApp({ account });

  await act(async () => services.deepLinks.open("greentag://today"));

  expect(await findHeading("Today")).toBeOnTheScreen();
});

test("a deep link that launches the app opens its screen above the tabs", async () => {
  const services = createOfflineServices();
  services.deepLinks.initialUrl = "greentag://inspections/inspection-1";

  await renderApp({ account, services });

  expect(await findHeading("Framing")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Back" }));
  expect(await findHeading("Projects")).toBeOnTheScreen();
});

test("a deep link opens Sign in when nobody is signed in", async () => {
  const services = createOfflineServices();
  services.deepLinks.initialUrl = "greentag://settings";

  await renderApp({ services });

  expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});

test("a tap on a notification of the open thread opens no second compose box", async () => {
  const { services } = await renderApp({ account, ...THREAD_ROUTE });
  typeMessage("Half a thought");

  await act(async () => services.pushGateway.tap({ data: { threadId: "thread-1" } }));

  const composeBox = screen.getByLabelText("Message", { includeHiddenElements: true });
  expect(composeBox).toHaveDisplayValue("Half a thought");
});
