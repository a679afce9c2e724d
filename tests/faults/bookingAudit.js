import { selectInspection } from "../../context/store/selectors/inspections";

const STATUSES_BY_AGENCY_STATE = {
  requested: "requested",
  scheduled: "scheduled",
  cancelled: "cancelled",
  pass: "completed",
  partial: "completed",
  fail: "completed",
};

export const isOpenBooking = ({ state }) => ["requested", "scheduled"].includes(state);

/** Returns the agency's rows of `request`: one for the request, and one for each reschedule. */
export function listBookings(records, { marker }) {
  return records
    .flatMap((record) => record.inspections)
    .filter(({ requestComment }) => requestComment?.includes(marker));
}

/** Describes each open booking that follows another of its type on the same record. */
export function findDoubleBookings(records) {
  return records.flatMap(({ number, inspections }) =>
    inspections
      .filter(isOpenBooking)
      .filter(({ type }, index, bookings) => bookings.findIndex((b) => b.type === type) < index)
      .map(({ id, type }) => `${number} has a second open ${type} booking, ${id}`),
  );
}

function countRefusalNotifications(phone, inspectionId) {
  return phone.services.pushGateway.displayed.filter(
    ({ data }) => data.kind === "refused" && data.inspectionId === inspectionId,
  ).length;
}

function* auditChanges(request, bookings, isRemoved) {
  const isApplied = ({ action, date }) =>
    action === "cancel"
      ? isRemoved || bookings.some(({ state }) => state === "cancelled")
      : bookings.some(({ day }) => day === date);
  const isAccepted = ({ outcome }) => ["pending", "succeeded"].includes(outcome);
  const isRefusedLater = ({ outcome, phone }) =>
    outcome === "pending" && countRefusalNotifications(phone, request.id) > 0;

  const missingChanges = request.changes.filter(
    (change) => isAccepted(change) && !isApplied(change) && !isRefusedLater(change),
  );
  // The removed row may have been that of the last reschedule.
  for (const { action, date } of isRemoved ? missingChanges.slice(0, -1) : missingChanges) {
    yield ["lost", `the accepted ${action} ${date ?? ""} is not at the agency`];
  }
  for (const change of request.changes) {
    if (change.action === "reschedule" && change.outcome === "refused" && isApplied(change)) {
      yield ["duplicated", `the reschedule to ${change.date} was refused, but the agency has it`];
    }
  }
}

/** Yields `[category, description]` for each way in which `request` contradicts `records`. */
export function* auditRequest(request, records) {
  const inspection = request.phone.select(selectInspection, request.id);
  const bookings = listBookings(records, request);
  const currentBookings = bookings.filter(({ state }) => state !== "rescheduled");
  const [booking] = currentBookings;
  // The agency deletes a booking that is cancelled before staff have assigned its date.
  const isRemoved = !booking && request.changes.some(({ action }) => action === "cancel");

  if (
    currentBookings.length > 1 ||
    new Set(bookings.map(({ day }) => day)).size < bookings.length
  ) {
    yield ["duplicated", `the agency has rows on ${bookings.map(({ day }) => day).join(", ")}`];
  } else if (inspection?.syncState === "error") {
    if (bookings.length > 0) {
      yield ["duplicated", "it shows as refused, but the agency has it"];
    }
  } else if (inspection?.syncState !== "synced" || (!booking && !isRemoved)) {
    yield ["lost", `syncState is ${inspection?.syncState}; the agency has ${bookings.length} rows`];
  } else {
    const expectedStatus = isRemoved ? "cancelled" : STATUSES_BY_AGENCY_STATE[booking.state];
    if (inspection.status !== expectedStatus || inspection.pendingAction) {
      const { status, pendingAction } = inspection;
      yield ["lost", `status is ${status}, not ${expectedStatus}; pendingAction ${pendingAction}`];
    }
    yield* auditChanges(request, bookings, isRemoved);
  }
}
