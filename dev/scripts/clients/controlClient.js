const { createHttpClient, createRequestSender } = require("./httpClient");

/**
 * Returns a client of the fakes' control API. dev/fakes/accela/specs.py defines the specs and
 * changes, and faults.py the faults. A recordId may be Accela's id or the permit number; an
 * inspectionId is the agency's, which the app calls externalId.
 */
function createControlClient(fakesUrl) {
  const send = createRequestSender(createHttpClient(`${fakesUrl}/control`));
  const getRecordPath = (recordId) => `/records/${encodeURIComponent(recordId)}`;
  const changeInspection = (inspectionId, change) =>
    send("PATCH", `/inspections/${inspectionId}`, change);
  const addFault = (fault) => send("POST", "/faults", fault);

  return {
    /** Resolves with {login, password, name, records}; each record lists its inspections. */
    createAccount: (spec = {}) => send("POST", "/accounts", spec),
    createRecord: (spec) => send("POST", "/records", spec),
    getRecord: (recordId) => send("GET", getRecordPath(recordId)),
    listRecords: async (login) =>
      (await send("GET", "/records", null, { params: { login } })).records,
    /** change: {status?, holds?, wireOverrides?} */
    changeRecord: (recordId, change) => send("PATCH", getRecordPath(recordId), change),
    grantAccess: (recordId, login) => send("PUT", `${getRecordPath(recordId)}/access/${login}`),
    revokeAccess: (recordId, login) => send("DELETE", `${getRecordPath(recordId)}/access/${login}`),
    setFullDates: (agencyId, dates) => send("PUT", `/agencies/${agencyId}/full-dates`, { dates }),

    /** Resolves with the inspections that were requested through the API, in every state. */
    listRequests: async (login) =>
      (await send("GET", "/requests", null, { params: { login } })).requests,
    /** Books outside the app. spec: {type, state, date? or dayOffset?, window?} */
    createInspection: (recordId, spec) =>
      send("POST", `${getRecordPath(recordId)}/inspections`, spec),
    changeInspection,
    /** Assigns or moves. schedule: {date? or dayOffset?, window?, arrivalTimes?} */
    scheduleInspection: (inspectionId, schedule) =>
      changeInspection(inspectionId, { state: "scheduled", ...schedule }),
    declineInspection: (inspectionId, comment) =>
      changeInspection(inspectionId, { state: "declined", comment }),
    cancelInspection: (inspectionId, comment) =>
      changeInspection(inspectionId, { state: "cancelled", comment }),
    startInspection: (inspectionId) => changeInspection(inspectionId, { state: "in_progress" }),
    /** Posts or corrects "pass", "partial" or "fail". details: {comment?, failedItems?} */
    postResult: (inspectionId, result, details) =>
      changeInspection(inspectionId, { state: result, ...details }),

    /** Adds a staff comment that quotes the record's newest citizen comment, with its tag. */
    replyToComment: (recordId, text) =>
      send("POST", `${getRecordPath(recordId)}/comments`, { text, isReply: true }),
    addStaffComment: (recordId, text) =>
      send("POST", `${getRecordPath(recordId)}/comments`, { text }),

    createTokens: (login, agencyId) => send("POST", "/tokens", { login, agencyId }),
    /** filter: {login?, agencyId?}. An expired token can be refreshed; a revoked one cannot. */
    expireTokens: (filter = {}) => send("POST", "/tokens/expire", filter),
    revokeTokens: (filter = {}) => send("POST", "/tokens/revoke", filter),

    addFault,
    /** filter: {login?, agencyId?, recordId?} */
    refuseNextWrite: (message, filter) =>
      addFault({ kind: "refusal", operation: "write", message, ...filter }),
    /** An outage lasts until clearFaults. service is "nominatim" or "osrm". */
    startAgencyOutage: (agencyId) => addFault({ kind: "unavailable", agencyId, count: null }),
    startServiceOutage: (service) => send("PUT", `/outages/${service}`),
    clearFaults: () => send("DELETE", "/faults"),
    setLatency: (latencyMs) => send("PUT", "/latency", { latencyMs }),
    /** Resolves with {callCount, callCounts, faults, latencyMs}. */
    getTraffic: () => send("GET", "/traffic"),
    resetCallCounts: () => send("DELETE", "/call-counts"),

    /** These move the clock of every process. It keeps ticking, and links survive the jump. */
    setClock: (now) => send("PUT", "/clock", { now }),
    advanceClock: (advanceSeconds) => send("PUT", "/clock", { advanceSeconds }),
    reset: () => send("POST", "/reset"),
  };
}

module.exports = { createControlClient };
