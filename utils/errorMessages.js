const DEFAULT_MESSAGE = "Something went wrong. Try again.";
const DEFAULT_FIELD_MESSAGE = "Check this and try again.";
const LINK_FAILED_MESSAGE = "The agency sign-in didn’t go through. Try linking again.";

const SERVER_ERROR_MESSAGE = "Greentag is having trouble right now. Try again in a moment.";

const MESSAGES = {
  offline: "You’re offline. Check your connection and try again.",
  timeout: "The connection timed out. Check your signal and try again.",
  unauthorized: "You’ve been signed out. Sign in again.",
  not_found: "This is no longer available on your account.",
  validation_failed: "Some details aren’t right. Check them and try again.",
  payload_too_large: "That’s too large to send. Photos can be up to 15 MB.",
  rate_limited: "Too many tries. Wait a few minutes and try again.",
  internal_error: SERVER_ERROR_MESSAGE,
  server_error: SERVER_ERROR_MESSAGE,
  service_unavailable: SERVER_ERROR_MESSAGE,

  invalid_code: "That code is wrong or has expired. Check it, or send a new one.",
  profile_required: "Enter your name to finish signing up.",

  invalid_state: LINK_FAILED_MESSAGE,
  authorization_refused: LINK_FAILED_MESSAGE,
  agency_mismatch: "That sign-in belongs to a different agency. Try linking again.",
  link_expired: "Your sign-in with this agency has expired. Re-link the agency and try again.",
  agency_unavailable: "The agency’s system isn’t responding. Try again in a few minutes.",
  agency_refused: "The agency didn’t accept this. Call them to find out why.",
  record_busy: "This permit is being updated. Try again in a moment.",

  permit_not_bookable: "This permit can’t be booked right now.",
  type_not_allowed: "This permit doesn’t allow that inspection type.",
  duplicate_request: "This inspection is already requested or scheduled on this permit.",
  date_too_soon: "That date is too soon or has passed. Pick a later day.",
  date_cutoff_passed: "The agency’s cutoff for that day has passed. Pick a later day.",
  date_too_far: "Pick a date within the next 30 days.",
  date_closed: "The agency is closed that day. Pick a business day.",
  date_unavailable: "That day is fully booked. Pick another day.",
  already_transmitted: "This is already on its way, so it can’t be changed yet.",
  invalid_status: "This inspection has changed, so that’s no longer possible.",
  cancel_cutoff_passed: "It’s too late to cancel in the app. Call the agency.",
  reschedule_cutoff_passed: "It’s too late to reschedule in the app. Call the agency.",

  messaging_disabled: "This agency doesn’t take messages in the app. Call them instead.",
  invalid_image: "That photo couldn’t be read. Try another one.",
};

const FIELD_MESSAGES = {
  email: { default: "Enter an email address like name@company.com." },
  code: { default: "Enter the 6-digit code from the email." },
  displayName: { too_long: "That name is too long.", default: "Enter your name." },
  phone: { default: "Enter a phone number with 7 to 15 digits." },
  nickname: { default: "Nicknames can have up to 60 characters." },
  permitId: { default: "Choose a permit." },
  type: { default: "Choose an inspection type." },
  preferredDate: { default: "Choose a date." },
  window: { default: "Choose a time of day." },
  siteContactName: { too_long: "That name is too long.", default: "Enter who will be on site." },
  siteContactPhone: { default: "Enter a phone number with 7 to 15 digits." },
  notes: { default: "Notes can have up to 500 characters." },
  body: { too_long: "Messages can have up to 2,000 characters.", default: "Write a message." },
  attachmentIds: { default: "A message can have up to 10 photos." },
};

/** Returns the user's words for error `code` on the request field named `field`. */
export function getFieldErrorMessage(field, code) {
  const fieldMessages = FIELD_MESSAGES[field];
  return fieldMessages?.[code] ?? MESSAGES[code] ?? fieldMessages?.default ?? DEFAULT_FIELD_MESSAGE;
}

/** Returns the user's words for an ApiError, a `{ code }` object or any other thrown value. */
export function getErrorMessage(error) {
  if (error?.code === "agency_refused" && error.message) {
    return error.message;
  }
  const [fieldError] = Object.entries(error?.fields ?? {});
  if (error?.code === "validation_failed" && fieldError) {
    return getFieldErrorMessage(...fieldError);
  }
  return MESSAGES[error?.code] ?? DEFAULT_MESSAGE;
}

/** Returns why a refused inspection request was not booked, in the agency's words if it gave any. */
export function getRefusalMessage({ refusalCode, refusalReason }) {
  return refusalReason || getErrorMessage({ code: refusalCode ?? "agency_refused" });
}
