import { getRequiredTextErrorCode, isValidPhone } from "./textValidation";

const SIGN_IN_CODE_LENGTH = 6;
const MAX_DISPLAY_NAME_LENGTH = 80;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export function normalizeEmail(email) {
  return email.trim().toLowerCase();
}

export function normalizeCode(code) {
  return code.replace(/[\s-]/g, "");
}

/** Returns the request fields for the profile form's values; an empty phone is null. */
export function normalizeProfile({ displayName, phone }) {
  return { displayName: displayName.trim(), phone: phone.trim() || null };
}

// Each validator returns an error code by field name, and no key for a valid field.

export function validateEmail({ email }) {
  return EMAIL_PATTERN.test(normalizeEmail(email)) ? {} : { email: "invalid" };
}

export function validateCode({ code }) {
  const digits = normalizeCode(code);
  return digits.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(digits) ? {} : { code: "invalid" };
}

export function validateProfile({ displayName, phone }) {
  const nameErrorCode = getRequiredTextErrorCode(displayName, MAX_DISPLAY_NAME_LENGTH);
  const errorCodes = {};
  if (nameErrorCode) errorCodes.displayName = nameErrorCode;
  if (phone.trim() && !isValidPhone(phone)) errorCodes.phone = "invalid_phone";
  return errorCodes;
}
