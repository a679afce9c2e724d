import { act, fireEvent, screen } from "@testing-library/react-native";

import { signIn, signOut } from "../../context/store/thunks/session";
import { findHeading } from "../support/controls";
import { createFakeServices } from "../support/createFakeServices";
import { buildAccount, buildInspection, NOW } from "../support/entities";
import { createSyncResponse, startFakeServer } from "../support/fakeServer";
import { renderApp } from "../support/renderApp";
import { SIGN_IN_FORM, TOKENS } from "../support/storedSession";

const INSPECTION_URL = "greentag://inspections/inspection-1";

const account = buildAccount({ inspections: [buildInspection()] });

async function renderSignedOut({ initialUrl = null, hasAgencyLinks = true } = {}) {
  const { apiUrl } = await startFakeServer({
    "POST /auth/session": () => ({ body: { ...TOKENS, user: account.users[0], hasAgencyLinks } }),
    "GET /sync": () => createSyncResponse({ changes: account }),
  });
  const services = createFakeServices({ now: NOW, apiUrl });
  services.deepLinks.initialUrl = initialUrl;
  return renderApp({ services });
}

test("a deep link that launches the app opens above the tabs after sign-in", async () => {
  const app = await renderSignedOut({ initialUrl: INSPECTION_URL });

  await app.dispatch(signIn(SIGN_IN_FORM));

  expect(await findHeading("Framing")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Back" }));
  expect(await findHeading("Projects")).toBeOnTheScreen();
});

test("a deep link that arrives on Sign in opens after sign-in", async () => {
  const app = await renderSignedOut();
  await act(async () => app.services.deepLinks.open(INSPECTION_URL));

  await app.dispatch(signIn(SIGN_IN_FORM));

  expect(await findHeading("Framing")).toBeOnTheScreen();
});

test("a deferred deep link does not open again after the next sign-in", async () => {
  const app = await renderSignedOut({ initialUrl: INSPECTION_URL });
  await app.dispatch(signIn(SIGN_IN_FORM));
  await findHeading("Framing");
  await app.dispatch(signOut());

  await app.dispatch(signIn(SIGN_IN_FORM));

  expect(await findHeading("Projects")).toBeOnTheScreen();
});

test("a first-time user goes to Link Agencies despite a deep link", async () => {
  const app = await renderSignedOut({ initialUrl: INSPECTION_URL, hasAgencyLinks: false });

  await app.dispatch(signIn(SIGN_IN_FORM));

  expect(await findHeading("Link agencies")).toBeOnTheScreen();
});

test("a notification that is tapped on Sign in opens after sign-in", async () => {
  const app = await renderSignedOut();
  app.services.pushGateway.tap({ data: { inspectionId: "inspection-1" } });

  await app.dispatch(signIn(SIGN_IN_FORM));

  expect(await findHeading("Framing")).toBeOnTheScreen();
});
