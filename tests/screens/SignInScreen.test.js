import { act, fireEvent, screen } from "@testing-library/react-native";

import { pressButton } from "../support/controls";
import { buildAccount, buildUser } from "../support/entities";
import { createErrorResponse, startFakeServer } from "../support/fakeServer";
import { holdTimers } from "../support/heldTimers";
import { renderApp } from "../support/renderApp";
import { TOKENS } from "../support/storedSession";

const createSessionResponse = (hasAgencyLinks) => ({
  status: 201,
  body: { ...TOKENS, user: buildUser(), hasAgencyLinks },
});

async function openSheet(handlers) {
  const server = await startFakeServer({
    "POST /auth/code": () => ({ status: 204 }),
    "POST /auth/session": () => createSessionResponse(true),
    "GET /agencies": () => ({ body: { agencies: [] } }),
    ...handlers,
  });
  await renderApp({ apiUrl: server.apiUrl });
  pressButton("Sign in");
  return server;
}

function submitEmail(email = "sam@example.com") {
  fireEvent.changeText(screen.getByLabelText("Email"), email);
  pressButton("Send code");
}

async function submitCode(code = "123456") {
  fireEvent.changeText(await screen.findByLabelText("Code"), code);
  pressButton("Continue");
}

test("shows a single button", async () => {
  await renderApp();

  expect(screen.getByRole("button")).toHaveAccessibleName("Sign in");
});

test("a returning user goes to Projects", async () => {
  await openSheet();

  submitEmail();
  await submitCode();

  expect(await screen.findByRole("heading", { name: "Projects" })).toBeOnTheScreen();
});

test("a new user gives a name and goes to Link Agencies", async () => {
  const server = await openSheet({
    "POST /auth/session": ({ body }) =>
      body.displayName
        ? createSessionResponse(false)
        : createErrorResponse(422, "profile_required"),
  });
  submitEmail();
  await submitCode();

  fireEvent.changeText(await screen.findByLabelText("Your name"), " Sam Rivera ");
  pressButton("Create account");

  expect(await screen.findByText("No agencies linked yet")).toBeOnTheScreen();
  expect(server.getRequests("POST /auth/session").at(-1).body).toMatchObject({
    code: "123456",
    displayName: "Sam Rivera",
  });
  pressButton("Go to Projects");
  expect(await screen.findByText("No projects yet")).toBeOnTheScreen();
});

test("an email and a code as people type them are sent in their clean form", async () => {
  const server = await openSheet();

  submitEmail(" Sam@Example.COM ");
  await submitCode("123 456");

  await screen.findByRole("heading", { name: "Projects" });
  expect(server.getRequests("POST /auth/session")[0].body).toEqual({
    email: "sam@example.com",
    code: "123456",
  });
});

test("a malformed email gets an inline error and no request", async () => {
  const server = await openSheet();

  submitEmail("sam@example");

  expect(screen.getByRole("alert")).toHaveTextContent(/Enter an email address/);
  expect(server.getRequests("POST /auth/code")).toEqual([]);
});

test("a wrong code gets an inline error, and a new one can be sent", async () => {
  const server = await openSheet({
    "POST /auth/session": () => createErrorResponse(400, "invalid_code"),
  });
  submitEmail();
  await submitCode();
  expect(await screen.findByRole("alert")).toHaveTextContent(/wrong or has expired/);

  pressButton("Send a new code");

  expect(await screen.findByText(/We sent a new code to sam@example.com/)).toBeOnTheScreen();
  expect(server.getRequests("POST /auth/code")).toHaveLength(2);
});

test("a slow server shows progress and takes no second request", async () => {
  await openSheet({ "POST /auth/code": () => new Promise(() => {}) });

  submitEmail();

  expect(screen.getByRole("button", { name: "Send code", busy: true })).toBeDisabled();
});

test("a request that takes 15 seconds times out with a retry button", async () => {
  await openSheet({ "POST /auth/code": () => new Promise(() => {}) });
  const timers = holdTimers([15_000]);
  submitEmail();

  await act(() => timers.fire(15_000));

  expect(await screen.findByRole("alert")).toHaveTextContent(/timed out/);
  expect(screen.getByRole("button", { name: "Try again" })).toBeEnabled();
});

test("a server error shows a message and a retry button", async () => {
  const server = await openSheet({
    "POST /auth/code": () => createErrorResponse(503, "service_unavailable"),
  });
  submitEmail();
  expect(await screen.findByRole("alert")).toHaveTextContent(/having trouble/);

  server.handlers["POST /auth/code"] = () => ({ status: 204 });
  pressButton("Try again");

  expect(await screen.findByLabelText("Code")).toBeOnTheScreen();
});

test("closing the sheet keeps the step", async () => {
  await openSheet();
  submitEmail();
  await screen.findByLabelText("Code");

  pressButton("Close");
  pressButton("Sign in");

  expect(screen.getByLabelText("Code")).toBeOnTheScreen();
});

test("a session that the server ended returns to Sign in with the reason", async () => {
  const refuse = () => createErrorResponse(401, "unauthorized");
  const server = await startFakeServer({ "GET /sync": refuse, "POST /auth/refresh": refuse });

  await renderApp({ account: buildAccount(), apiUrl: server.apiUrl });

  expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
});
