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

/** Returns "required", "too_long", or null for text of 1 to maxLength characters. */
export function getRequiredTextErrorCode(text, maxLength) {
  const length = countCharacters(text);
  if (length === 0) return "required";
  return length > maxLength ? "too_long" : null;
}
