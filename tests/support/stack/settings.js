/**
 * A Tuesday, 7:30 AM in Riverton and 10:30 AM in Eastlake, before every cutoff. No holiday follows
 * for twelve weeks, and daylight saving time starts on March 14.
 */
const START_TIME = "2027-03-02T15:30:00Z";

const SERVER_SETTINGS = {
  POLL_INSPECTION_DAY_SECONDS: 1,
  POLL_OPEN_SECONDS: 1,
  POLL_IDLE_SECONDS: 10,
  POLL_RETRY_SECONDS: 10,
  AGENCY_WRITE_RESUME_INTERVAL_SECONDS: 1,
};

const STACK_ADDRESSES_VARIABLE = "GREENTAG_STACK_ADDRESSES";

module.exports = { SERVER_SETTINGS, STACK_ADDRESSES_VARIABLE, START_TIME };
