import { ApiError, isRefusal } from "../../api/ApiError";
import {
  selectInspection,
  selectPermitInspections,
} from "../../context/store/selectors/inspections";
import { selectIsOnline } from "../../context/store/selectors/session";
import { submitInspectionRequests } from "../../context/store/thunks/inspectionRequests";
import { cancelInspection, rescheduleInspection } from "../../context/store/thunks/inspections";
import { findDoubleBookings, isOpenBooking, listBookings } from "./bookingAudit";
import { listAgencyRecords } from "./scenario";

// Business days that stay outside every cutoff for a run that begins at START_TIME.
const BOOKING_DATES = [8, 15, 22].flatMap((monday) =>
  [0, 1, 2, 3, 4].map((offset) => `2027-03-${String(monday + offset).padStart(2, "0")}`),
);
const WINDOWS = ["am", "pm", "any"];

/** Each write of a request has its own date, by which the audit finds it at the agency. */
function takeSchedule(random, request) {
  return { preferredDate: request.unusedDates.pop(), window: random.pickItem(WINDOWS) };
}

function listFreeTypes(phone) {
  const permits = phone
    .listSyncedRows("permits")
    .sort((first, second) => first.number.localeCompare(second.number));
  return permits.flatMap(({ id: permitId, allowedInspectionTypes }) => {
    const bookedTypes = phone
      .select(selectPermitInspections, permitId)
      .filter(({ status }) => ["requested", "scheduled"].includes(status))
      .map(({ type }) => type);
    return allowedInspectionTypes
      .filter((type) => !bookedTypes.includes(type))
      .map((type) => ({ permitId, type }));
  });
}

async function submitRequest(random, request) {
  const form = {
    ...request.target,
    ...takeSchedule(random, request),
    id: request.id,
    siteContactName: "Pat Kim",
    siteContactPhone: "(555) 010-0101",
    notes: request.marker,
  };
  [request.id] = await request.phone.dispatch(submitInspectionRequests([form]));
}

async function requestFromPhones({ scenario, random, marker }, phones) {
  const target = random.pickItem(listFreeTypes(phones[0]));
  if (!target) {
    return false;
  }
  for (const [index, phone] of phones.entries()) {
    const unusedDates = random.shuffleItems(BOOKING_DATES);
    const request = { marker: `${marker}(${index})`, phone, target, unusedDates, changes: [] };
    await submitRequest(random, request);
    scenario.requests.set(request.marker, request);
  }
  return true;
}

/** Returns a request whose inspection, as `phone` shows it, satisfies `predicate`. */
function pickRequest({ scenario, random, phone }, predicate) {
  const candidates = [...scenario.requests.values()].filter((request) => {
    const inspection = phone.select(selectInspection, request.id);
    return inspection && request.unusedDates.length > 0 && predicate(inspection);
  });
  return random.pickItem(candidates);
}

async function resubmitRequest(step) {
  const freeTypes = listFreeTypes(step.phone);
  const request = pickRequest(
    step,
    ({ syncState, permitId, type }) =>
      syncState === "error" &&
      freeTypes.some((free) => free.permitId === permitId && free.type === type),
  );
  if (request) {
    await submitRequest(step.random, request);
  }
  return Boolean(request);
}

/** Sends `change`, and once more as a user would if the first attempt has no answer. */
async function sendChange(change, thunk) {
  for (let attemptCount = 0; attemptCount < 2 && change.outcome === "unknown"; attemptCount++) {
    try {
      const { pendingAction } = await change.phone.dispatch(thunk);
      change.outcome = pendingAction ? "pending" : "succeeded";
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      // A repeat can be rejected because the first attempt took effect.
      change.outcome = isRefusal(error) && attemptCount === 0 ? "refused" : "unknown";
    }
  }
}

function startChange(step, action, permissionName) {
  const { phone, random, startTask } = step;
  const request = pickRequest(step, (row) => row[permissionName] && !row.pendingAction);
  if (!request || !phone.select(selectIsOnline)) {
    return false;
  }
  const schedule = action === "reschedule" ? takeSchedule(random, request) : null;
  const change = { action, phone, date: schedule?.preferredDate, outcome: "unknown" };
  const thunk = schedule
    ? rescheduleInspection({ inspectionId: request.id, ...schedule })
    : cancelInspection(request.id);
  request.changes.push(change);
  startTask(sendChange(change, thunk));
  return true;
}

/** The control API would reopen a booking that a change has closed since it was listed. */
function hasUnresolvedChange(request, bookings) {
  return request.changes.some(
    ({ outcome, date }) => outcome !== "refused" && !bookings.some(({ day }) => day === date),
  );
}

async function updateBookingAsStaff({ scenario, random }) {
  const { control } = scenario.stack;
  const records = await listAgencyRecords(scenario);
  findDoubleBookings(records).forEach((description) => scenario.doubleBookings.add(description));
  const candidates = [...scenario.requests.values()].flatMap((request) => {
    const bookings = listBookings(records, request);
    return hasUnresolvedChange(request, bookings) ? [] : bookings.filter(isOpenBooking);
  });
  const booking = random.pickItem(candidates);
  if (!booking) {
    return false;
  }
  if (booking.state === "requested" && random.drawBoolean(0.5)) {
    await control.scheduleInspection(booking.id);
  } else {
    const result = random.pickItem(["pass", "pass", "partial", "fail"]);
    const failedItems = result === "pass" ? [] : ["Hangers missing"];
    await control.postResult(booking.id, result, { failedItems });
  }
  return true;
}

export const INSPECTION_OPERATIONS = {
  request: { weight: 6, run: (step) => requestFromPhones(step, [step.phone]) },
  racingRequests: { weight: 2, run: (step) => requestFromPhones(step, step.scenario.phones) },
  resubmit: { weight: 2, run: resubmitRequest },
  reschedule: { weight: 3, run: (step) => startChange(step, "reschedule", "isReschedulable") },
  cancel: { weight: 2, run: (step) => startChange(step, "cancel", "isCancellable") },
  agencyResult: { weight: 6, run: updateBookingAsStaff },
};
