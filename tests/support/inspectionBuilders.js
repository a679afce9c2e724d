/** Builders of an inspection in each of its states, dated relative to NOW in ./entities. */
import { buildInspection } from "./entities";

const createBuilder = (defaults) => (overrides) => buildInspection({ ...defaults, ...overrides });

/** Booked for Friday, 8:00 to 12:00, and changeable until Thursday at 8:00. */
export const buildScheduled = createBuilder({
  status: "scheduled",
  preferredDate: "2026-03-06",
  scheduledAt: "2026-03-06T08:00:00-08:00",
  scheduledEndAt: "2026-03-06T12:00:00-08:00",
  hasScheduledTime: true,
  cancelDeadlineAt: "2026-03-05T08:00:00-08:00",
  rescheduleDeadlineAt: "2026-03-05T08:00:00-08:00",
  inspectorName: "Dana Whitfield",
  inspectorContactId: "contact-1",
});

/** Passed on Monday at 10:42. */
export const buildCompleted = createBuilder({
  status: "completed",
  result: "pass",
  preferredDate: "2026-03-02",
  completedAt: "2026-03-02T10:42:00-08:00",
  hasCompletedTime: true,
  inspectorName: "Dana Whitfield",
  inspectorContactId: "contact-1",
  isCancellable: false,
  isReschedulable: false,
});

export const buildFailed = createBuilder(
  buildCompleted({
    result: "fail",
    resultComments: "Fix before covering.",
    failedItems: ["Joist hangers missing", "Fire blocking at soffit"],
  }),
);

export const buildRefused = createBuilder({
  externalId: null,
  status: "draft",
  syncState: "error",
  refusalCode: "agency_refused",
  refusalReason: "Fees owed: Pay the balance before booking.",
  isCancellable: false,
  isReschedulable: false,
});
