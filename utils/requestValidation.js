import { getDateErrorCode } from "./agencyCalendar";
import { findOpenRequest } from "./inspectionStatus";
import { isPermitBookable } from "./permitProgress";

export const MAX_NOTES_LENGTH = 500;
const MAX_NAME_LENGTH = 100;
const MAX_PHONE_LENGTH = 50;
const MIN_PHONE_DIGITS = 7;
const MAX_PHONE_DIGITS = 15;
const PHONE_EXTENSION_PATTERN = /(?:extension|ext\.?|x|#)\s*\d+\s*$/i;

/** Returns the trimmed length in Unicode code points, which is how the server counts. */
export function countCharacters(text) {
  return [...(text ?? "").trim()].length;
}

/** True for 7 to 15 digits, not counting a trailing extension, with no letters among them. */
export function isValidPhone(phone) {
  const number = (phone ?? "").replace(PHONE_EXTENSION_PATTERN, "");
  const digitCount = number.replace(/\D/g, "").length;
  const hasLetters = /[a-z]/i.test(number);
  const hasValidDigitCount = digitCount >= MIN_PHONE_DIGITS && digitCount <= MAX_PHONE_DIGITS;
  return hasValidDigitCount && !hasLetters && countCharacters(phone) <= MAX_PHONE_LENGTH;
}

/** Returns the error code for requesting type on permit. The request with id is no duplicate. */
export function getTypeErrorCode({ id, type }, { permit, inspections }) {
  if (!type) return "required";
  if (!permit.allowedInspectionTypes.includes(type)) return "type_not_allowed";
  const otherInspections = inspections.filter((inspection) => inspection.id !== id);
  return findOpenRequest(otherInspections, permit.id, type) ? "duplicate_request" : null;
}

function getNameErrorCode(name) {
  const length = countCharacters(name);
  if (length === 0) return "required";
  return length > MAX_NAME_LENGTH ? "too_long" : null;
}

function getPermitErrorCode(permit) {
  if (!permit) return "required";
  return isPermitBookable(permit) ? null : "permit_not_bookable";
}

/**
 * Returns the server's error code for each invalid field of request; empty when it is valid.
 * context is {permit, inspections, agency, now, availableDates}.
 */
export function validateRequest(request, context) {
  const { preferredDate } = request;
  const errorCodes = {
    permitId: getPermitErrorCode(context.permit),
    type: context.permit && getTypeErrorCode(request, context),
    preferredDate: preferredDate ? getDateErrorCode(preferredDate, context) : "required",
    siteContactName: getNameErrorCode(request.siteContactName),
    siteContactPhone: !isValidPhone(request.siteContactPhone) && "invalid_phone",
    notes: countCharacters(request.notes) > MAX_NOTES_LENGTH && "too_long",
  };
  return Object.fromEntries(Object.entries(errorCodes).filter(([, code]) => code));
}
