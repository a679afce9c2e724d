import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { selectDrafts, selectOutboxItems } from "../../context/store/selectors/outbox";
import { getButton, press } from "../support/controls";
import { buildInspection } from "../support/entities";
import { buildFailed, buildRefused } from "../support/inspectionBuilders";
import { createDatesHandler, openScreen } from "../support/openScreen";

const PROJECT = { projectId: "project-1" };
const INSPECTION = { inspectionId: "inspection-1" };

/** Returns server handlers that accept every request, except those of refusedType. */
function createHandlers({ dates = null, refusedType } = {}) {
  return {
    "GET /permits/permit-1/available-dates": createDatesHandler(dates),
    "POST /inspections": ({ body }) => ({
      status: 201,
      body: (body.type === refusedType ? buildRefused : buildInspection)(body),
    }),
  };
}

const listPostedRequests = (server) =>
  server.getRequests("POST /inspections").map(({ body }) => body);

async function submitOffline() {
  const app = await openScreen("RequestInspection", { ...PROJECT, type: "Framing" });
  await press("radio", "Wed, Mar 4, Open");
  await press("button", "Request for Wed, Mar 4");
  await screen.findByRole("heading", { name: "Not sent yet" });
  return app;
}

test("booking takes four taps from a project with one bookable permit", async () => {
  const { server, services } = await openScreen("ProjectDetail", PROJECT, {
    handlers: createHandlers(),
  });

  await press("button", "Request inspection");
  await press("checkbox", "Framing");
  await press("radio", "Wed, Mar 4, Open");
  await press("button", "Request for Wed, Mar 4");

  expect(await screen.findByRole("heading", { name: "Requested" })).toBeVisible();
  expect(listPostedRequests(server)).toMatchObject([
    {
      permitId: "permit-1",
      type: "Framing",
      preferredDate: "2026-03-04",
      window: "any",
      siteContactName: "Sam Rivera",
    },
  ]);
  expect(services.haptics.notifySuccess).toHaveBeenCalledTimes(1);
});

test("field case 3: re-inspection takes two taps, and both attempts show", async () => {
  const { server } = await openScreen("InspectionDetail", INSPECTION, {
    inspections: [buildFailed({ notes: "Lockbox 4417" })],
    handlers: createHandlers({ dates: ["2026-03-05"] }),
  });

  await press("button", "Request re-inspection");
  await press("button", "Request for Thu, Mar 5");

  expect(await screen.findByRole("heading", { name: "Requested" })).toBeVisible();
  expect(listPostedRequests(server)).toMatchObject([
    { type: "Framing", window: "am", notes: "Lockbox 4417" },
  ]);
  await press("button", /^Framing, Failed/);
  expect(screen.getByRole("checkbox", { name: "Joist hangers missing" })).toBeVisible();
  expect(getButton(/^Framing, Requested, Thu, Mar 5/)).toBeVisible();
});

test("several types go in one request, each with its own outcome", async () => {
  await openScreen("RequestInspection", PROJECT, {
    handlers: createHandlers({ refusedType: "Final" }),
  });
  await press("checkbox", "Framing");
  await press("checkbox", "Final");
  await press("radio", "Wed, Mar 4, Open");

  await press("button", "Request both for Wed, Mar 4");

  expect(await screen.findByRole("heading", { name: "Requested" })).toBeVisible();
  expect(
    await screen.findByRole("button", { name: /^Final, Not booked.*Fees owed/ }),
  ).toBeVisible();
});

test("field case 7: tapping submit twice queues one request", async () => {
  const app = await openScreen("RequestInspection", { ...PROJECT, type: "Framing" });
  await press("radio", "Wed, Mar 4, Open");
  const submitButton = getButton("Request for Wed, Mar 4");

  await act(async () => {
    fireEvent.press(submitButton);
    fireEvent.press(submitButton);
  });

  await screen.findByRole("heading", { name: "Not sent yet" });
  expect(app.select(selectOutboxItems)).toHaveLength(1);
  expect(app.select(selectDrafts)).toEqual([]);
});

test("a refused request is edited and resubmitted under its id", async () => {
  const { server } = await openScreen("InspectionDetail", INSPECTION, {
    inspections: [buildRefused({ notes: "Side gate" })],
    handlers: createHandlers(),
  });

  await press("button", "Edit request");
  expect(screen.getByText("Fees owed: Pay the balance before booking.")).toBeVisible();
  await press("radio", "Fri, Mar 6, Open");
  await press("button", "Request for Fri, Mar 6");

  expect(await screen.findByRole("heading", { name: "Requested" })).toBeVisible();
  expect(listPostedRequests(server)).toMatchObject([
    { id: "inspection-1", preferredDate: "2026-03-06", notes: "Side gate" },
  ]);
});

describe("offline", () => {
  test("a request is queued and does not look booked", async () => {
    await submitOffline();

    expect(screen.getByText(/Saved on this phone. It will send when you reconnect/)).toBeVisible();
  });

  test("editing a queued request replaces it", async () => {
    const app = await submitOffline();

    await press("button", "Edit request");
    await press("radio", "Fri, Mar 6, Open");
    await press("button", "Request for Fri, Mar 6");

    expect(await screen.findByText("Asked for Fri, Mar 6 · Any time")).toBeVisible();
    expect(app.select(selectOutboxItems)).toHaveLength(1);
    expect(app.services.confirmAction).not.toHaveBeenCalled();
  });

  test("leaving edits to a queued request asks first", async () => {
    const { services } = await submitOffline();
    await press("button", "Edit request");
    await press("radio", "Fri, Mar 6, Open");
    services.confirmAction.mockResolvedValue(false);

    await press("button", "Back");

    expect(services.confirmAction).toHaveBeenCalledTimes(1);
    expect(getButton("Request for Fri, Mar 6")).toBeVisible();
  });

  test("a queued request can be discarded", async () => {
    const app = await submitOffline();

    await press("button", "Discard request");

    await waitFor(() => expect(app.select(selectOutboxItems)).toEqual([]));
  });
});

describe("drafts", () => {
  async function typeDraft() {
    const app = await openScreen("RequestInspection", PROJECT);
    await press("checkbox", "Framing");
    await press("checkbox", "Final");
    fireEvent.changeText(screen.getByLabelText("Notes"), "Dog in yard 🐕");
    await waitFor(() => expect(app.select(selectDrafts)[0]?.notes).toBe("Dog in yard 🐕"));
    return app;
  }

  test("what was typed survives a restart and opens from the Inspections tab", async () => {
    const app = await typeDraft();

    await app.restart({ route: "Inspections" });
    await press("button", /^Framing, Final, Draft/);

    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Dog in yard 🐕");
    expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(2);
  });

  test("a new form offers the project's draft", async () => {
    const app = await typeDraft();
    await app.restart({ route: "RequestInspection", params: PROJECT });

    await press("button", "Continue draft");

    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Dog in yard 🐕");
  });

  test("leaving right after typing keeps the text", async () => {
    const app = await openScreen("RequestInspection", PROJECT);
    fireEvent.changeText(screen.getByLabelText("Notes"), "Side gate");

    await press("button", "Back");

    await waitFor(() => expect(app.select(selectDrafts)).toMatchObject([{ notes: "Side gate" }]));
  });

  test("a draft can be discarded", async () => {
    const app = await typeDraft();

    await press("button", "Discard draft");

    await waitFor(() => expect(app.select(selectDrafts)).toEqual([]));
  });
});
