// The real API, workers and Accela client against the fake agency, over HTTP and without the app.
import { randomInt, randomUUID } from "node:crypto";

import { connectToStack } from "../support/stack/connectToStack";

const stack = connectToStack();
const { control } = stack;

jest.setTimeout(120_000);

async function createPermitFixture(agencyId, recordSpec) {
  const contractor = await stack.createContractor({
    records: [{ agencyId, address: `${randomInt(1, 1e9)} Elm St`, ...recordSpec }],
  });
  const [permit] = await contractor.listEntities("permits");

  const sendWrite = (url, body) =>
    contractor.sendRequest("POST", url, body, { headers: { "Idempotency-Key": randomUUID() } });
  return {
    contractor,
    permit,
    sendWrite,
    requestFraming: () =>
      sendWrite("/inspections", {
        id: randomUUID(),
        permitId: permit.id,
        type: "Framing",
        preferredDate: "2027-03-09",
        window: "pm",
        siteContactName: "Pat Kim",
        siteContactPhone: "(555) 010-0101",
        notes: "Side gate is open",
      }),
    waitForInspection: (predicate) => contractor.waitForEntity("inspections", predicate),
    listAgencyInspections: async () => (await control.getRecord(permit.externalId)).inspections,
  };
}

describe.each([
  ["riverton", "2027-03-09T20:00:00Z"],
  ["marlow", "2027-03-09T19:00:00Z"],
  ["eastlake", "2027-03-09T17:00:00Z"],
  ["ansel", "2027-03-09T18:00:00Z"],
])("at %s", (agencyId, expectedStartAt) => {
  test("a booking is scheduled in local time and fails with its items", async () => {
    const fixture = await createPermitFixture(agencyId);
    const { externalId } = await fixture.requestFraming();

    await control.scheduleInspection(externalId);
    const scheduled = await fixture.waitForInspection(({ status }) => status === "scheduled");
    await control.postResult(externalId, "fail", { failedItems: ["Hangers missing"] });
    const failed = await fixture.waitForInspection(({ failedItems }) => failedItems.length > 0);

    expect(Date.parse(scheduled.scheduledAt)).toBe(Date.parse(expectedStartAt));
    expect(failed).toMatchObject({ result: "fail", failedItems: ["Hangers missing"] });
  });
});

test.each(["riverton", "marlow"])("%s takes a reschedule and a cancellation", async (agencyId) => {
  const fixture = await createPermitFixture(agencyId);
  const { id } = await fixture.requestFraming();
  const listOpenDays = async () =>
    (await fixture.listAgencyInspections())
      .filter(({ state }) => ["requested", "scheduled"].includes(state))
      .map(({ day }) => day);

  await fixture.sendWrite(`/inspections/${id}/reschedule`, {
    preferredDate: "2027-03-11",
    window: "am",
  });
  const daysAfterReschedule = await listOpenDays();
  const cancelled = await fixture.sendWrite(`/inspections/${id}/cancel`);

  expect(daysAfterReschedule).toEqual(["2027-03-11"]);
  expect(cancelled.status).toBe("cancelled");
  expect(await listOpenDays()).toEqual([]);
});

test("a request books the permit's placeholder", async () => {
  const fixture = await createPermitFixture("riverton", {
    inspections: [{ type: "Framing", state: "placeholder" }],
  });

  await fixture.requestFraming();

  expect(await fixture.listAgencyInspections()).toMatchObject([{ state: "scheduled" }]);
});

test("a corrected result replaces the first", async () => {
  const fixture = await createPermitFixture("marlow", {
    inspections: [{ type: "Framing", state: "fail", dayOffset: 0 }],
  });
  const [{ id }] = await fixture.listAgencyInspections();

  await control.postResult(id, "partial");

  const corrected = await fixture.waitForInspection(({ result }) => result !== "fail");
  expect(corrected).toMatchObject({ result: "partial", rawStatus: "Partial Approval" });
});

test("a declined request carries the agency's reason", async () => {
  const fixture = await createPermitFixture("marlow");
  const { externalId } = await fixture.requestFraming();

  await control.declineInspection(externalId, "Footing must pass first.");

  const declined = await fixture.waitForInspection(({ status }) => status === "cancelled");
  expect(declined.cancellationReason).toBe("Footing must pass first.");
});

test("a refusal arrives without its markup", async () => {
  const fixture = await createPermitFixture("riverton");
  await control.refuseNextWrite("<b>Fees owed</b>", { login: fixture.contractor.email });

  await fixture.requestFraming();

  const refused = await fixture.waitForInspection(({ syncState }) => syncState === "error");
  expect(refused.refusalReason).toBe("Fees owed");
});

test.each(["emse_error", "error_after_commit", "token_expired"])(
  "a write that meets %s is booked once",
  async (kind) => {
    const fixture = await createPermitFixture("riverton");
    await control.addFault({ kind, operation: "write", login: fixture.contractor.email });

    await fixture.requestFraming();

    await fixture.waitForInspection(({ status }) => status === "scheduled");
    expect(await fixture.listAgencyInspections()).toHaveLength(1);
  },
);

test("a write that commits after the server's timeout is booked once", async () => {
  const fixture = await createPermitFixture("riverton");
  const fault = { kind: "late_commit", operation: "write", delaySeconds: 200 };
  await control.addFault({ ...fault, login: fixture.contractor.email });

  const accepted = await fixture.requestFraming();
  await control.advanceClock(fault.delaySeconds);

  await fixture.waitForInspection(({ status }) => status === "scheduled");
  expect(accepted.syncState).toBe("pending");
  expect(await fixture.listAgencyInspections()).toHaveLength(1);
});

test("an inspector's reply arrives without the quote, and a staff note never does", async () => {
  const { contractor, permit } = await createPermitFixture("riverton", {
    inspections: [{ type: "Footing", state: "pass", dayOffset: -2 }],
  });
  const thread = await contractor.waitForEntity("threads", ({ permitId }) => permitId);
  const question = { id: randomUUID(), body: "Both sides?" };
  await contractor.sendRequest("POST", `/threads/${thread.id}/messages`, question);
  await contractor.waitForEntity("messages", ({ state }) => state === "sent");

  await control.addStaffComment(permit.externalId, "Owner disputes the fee.");
  await control.replyToComment(permit.externalId, "Yes, both.");

  await contractor.waitForEntity("messages", ({ id }) => id !== question.id);
  const messages = await contractor.listEntities("messages");
  expect(messages.map(({ body }) => body)).toEqual(["Both sides?", "Yes, both."]);
});

test("a site without coordinates is geocoded and routed", async () => {
  const { contractor, permit } = await createPermitFixture("riverton", { hasCoordinates: false });

  const route = await contractor.sendRequest("GET", "/route", undefined, {
    params: { projectId: permit.projectId, originLat: 44.02, originLng: -116.96 },
  });

  expect(route.distanceM).toBeGreaterThan(0);
  expect(route.distanceM).toBeLessThan(20_000);
});

test("revoked tokens expire the link", async () => {
  const { contractor } = await createPermitFixture("eastlake");

  await control.revokeTokens({ login: contractor.email });
  await contractor.sendRequest("POST", "/sync/refresh");

  const link = await contractor.waitForEntity("agencyLinks", ({ status }) => status !== "active");
  expect(link.status).toBe("expired");
});
