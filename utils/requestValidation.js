import { getDateErrorCode } from "./agencyCalendar";
import { findOpenRequest } from "./inspectionStatus";
import { isPermitBookable } from "./permitProgress";
import { countCharacters, getRequiredTextErrorCode, isValidPhone } from "./textValidation";

export const MAX_NOTES_LENGTH = 500;
const MAX_NAME_LENGTH = 100;

/** Returns the error code for requesting type on permit. The request with id is no duplicate. */
export function getTypeErrorCode({ id, type }, { permit, inspections }) {
  if (!type) return "required";
  if (!permit.allowedInspectionTypes.includes(type)) return "type_not_allowed";
  const otherInspections = inspections.filter((inspection) => inspection.id !== id);
  return findOpenRequest(otherInspections, permit.id, type) ? "duplicate_request" : null;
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
    siteContactName: getRequiredTextErrorCode(request.siteContactName, MAX_NAME_LENGTH),
    siteContactPhone: !isValidPhone(request.siteContactPhone) && "invalid_phone",
    notes: countCharacters(request.notes) > MAX_NOTES_LENGTH && "too_long",
  };
  return Object.fromEntries(Object.entries(errorCodes).filter(([, code]) => code));
}
