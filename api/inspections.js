/** @typedef {import("./types").Inspection} Inspection */

function postIdempotent(sendRequest, url, idempotencyKey, data) {
  return sendRequest({ method: "POST", url, data, headers: { "Idempotency-Key": idempotencyKey } });
}

/** @returns {Promise<import("./types").AvailableDates>} */
export function fetchAvailableDates(sendRequest, permitId, type) {
  return sendRequest({ url: `/permits/${permitId}/available-dates`, params: { type } });
}

/** @returns {Promise<Inspection>} */
export function createInspection(sendRequest, request, idempotencyKey) {
  return postIdempotent(sendRequest, "/inspections", idempotencyKey, request);
}

export function deleteInspection(sendRequest, inspectionId) {
  return sendRequest({ method: "DELETE", url: `/inspections/${inspectionId}` });
}

/** @returns {Promise<Inspection>} */
export function postReschedule(sendRequest, inspectionId, schedule, idempotencyKey) {
  const url = `/inspections/${inspectionId}/reschedule`;
  return postIdempotent(sendRequest, url, idempotencyKey, schedule);
}

/** @returns {Promise<Inspection>} */
export function postCancel(sendRequest, inspectionId, idempotencyKey) {
  return postIdempotent(sendRequest, `/inspections/${inspectionId}/cancel`, idempotencyKey);
}

/** @returns {Promise<Inspection>} */
export function updateCorrection(sendRequest, inspectionId, { item, isFixed }) {
  const url = `/inspections/${inspectionId}/corrections`;
  return sendRequest({ method: "PUT", url, data: { item, isFixed } });
}
