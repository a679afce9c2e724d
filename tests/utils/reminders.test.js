import { listReminders } from "../../utils/reminders";
import { buildAgency, buildInspection, buildProject, NOW } from "../support/entities";
import { buildCompleted, buildRefused, buildScheduled } from "../support/inspectionBuilders";

const UNSENT_REQUEST = buildInspection({ syncState: "pending", preferredDate: "2026-03-04" });

function listRemindersFor(inspections, { now = NOW, nextDayCutoffTime = "15:00" } = {}) {
  const agency = buildAgency({ nextDayCutoffTime });
  const entries = inspections.map((inspection) => ({
    inspection,
    agency,
    project: buildProject(),
  }));
  return listReminders(entries, Date.parse(now));
}

test("an unsent request has a reminder an hour before the cutoff", () => {
  expect(listRemindersFor([UNSENT_REQUEST])[0]).toEqual({
    id: "cutoff-60-inspection-1",
    title: "Framing request not sent yet",
    body: "412 Maple Ave: open Greentag with signal by 3:00 PM PST to book Wed, Mar 4.",
    fireAt: Date.parse("2026-03-03T14:00:00-08:00"),
    inspectionId: "inspection-1",
  });
});

test("a request queued in the last hour has a reminder 15 minutes before the cutoff", () => {
  const reminders = listRemindersFor([UNSENT_REQUEST], { now: "2026-03-03T14:20:00-08:00" });

  expect(reminders.map(({ fireAt }) => fireAt)).toEqual([Date.parse("2026-03-03T14:45:00-08:00")]);
});

test("without a cutoff an unsent request has a reminder on the evening before", () => {
  const [reminder] = listRemindersFor([UNSENT_REQUEST], { nextDayCutoffTime: null });

  expect(reminder.fireAt).toBe(Date.parse("2026-03-03T18:00:00-08:00"));
});

test("a booking has a reminder on its morning in the agency's zone", () => {
  expect(listRemindersFor([buildScheduled()])).toEqual([
    {
      id: "morning-inspection-1",
      title: "Framing inspection today",
      body: "412 Maple Ave · 8 AM–12 PM",
      fireAt: Date.parse("2026-03-06T06:30:00-08:00"),
      inspectionId: "inspection-1",
    },
  ]);
});

test("unconfirmed, refused and completed inspections have no reminder", () => {
  expect(listRemindersFor([buildInspection(), buildRefused(), buildCompleted()])).toEqual([]);
});

test("the soonest 60 reminders are kept", () => {
  const bookings = Array.from({ length: 70 }, (_, index) => buildScheduled({ id: `${index}` }));

  const reminders = listRemindersFor([...bookings, UNSENT_REQUEST]);

  expect(reminders).toHaveLength(60);
  expect(reminders[0].inspectionId).toBe(UNSENT_REQUEST.id);
});
