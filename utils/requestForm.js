/** The request form's values: permitId, types, preferredDate, window, the site contact and notes. */
import { toTimestamp } from "./dates";
import { getFieldErrorMessage } from "./errorMessages";
import { findOpenRequest, isDraft } from "./inspectionStatus";
import { getLatestResultsByType, getPermitStatusDisplay, isPermitBookable } from "./permitProgress";
import { getTypeErrorCode, validateRequest } from "./requestValidation";

const BLOCKERS = {
  permitId: "Choose a permit that can be booked",
  type: "Choose one or more inspection types",
  preferredDate: "Choose an open day",
  siteContactName: "Add the on-site contact",
  siteContactPhone: "Add a valid contact phone",
  notes: "Shorten the notes",
};

/** Returns the site contact and notes of the user's newest request among inspections. */
function getPreviousValues(inspections, user) {
  const [newestRequest] = inspections
    .filter((inspection) => inspection.siteContactName && !isDraft(inspection))
    .sort((first, second) => toTimestamp(second.createdAt) - toTimestamp(first.createdAt));

  return {
    siteContactName: newestRequest?.siteContactName ?? user?.displayName ?? "",
    siteContactPhone: newestRequest?.siteContactPhone ?? user?.phone ?? "",
    notes: newestRequest?.notes ?? "",
  };
}

function getDraftValues(draft) {
  return {
    permitId: draft.permitId,
    types: draft.types ?? [draft.type].filter(Boolean),
    preferredDate: draft.preferredDate,
    window: draft.window ?? "any",
    siteContactName: draft.siteContactName ?? "",
    siteContactPhone: draft.siteContactPhone ?? "",
    notes: draft.notes ?? "",
  };
}

/** Returns the values that the form opens with, for the route's params on a project. */
export function getInitialValues(params, { permits, inspections }, user) {
  const findInspection = (inspectionId) => inspections.find(({ id }) => id === inspectionId);
  const draft = findInspection(params.draftId);
  if (draft) return getDraftValues(draft);

  const earlierAttempt = findInspection(params.reinspectionOfId);
  const candidates = permits.length === 1 ? permits : permits.filter(isPermitBookable);
  const onlyPermitId = candidates.length === 1 ? candidates[0].id : null;
  return {
    permitId: earlierAttempt?.permitId ?? params.permitId ?? onlyPermitId,
    types: [earlierAttempt?.type ?? params.type].filter(Boolean),
    preferredDate: null,
    window: earlierAttempt?.window ?? "any",
    ...getPreviousValues(inspections, user),
  };
}

/** Returns the allowed types, likeliest first: required, optional, already booked, then passed. */
export function sortTypes(permit, inspections) {
  const resultsByType = getLatestResultsByType(inspections);
  function getRank(type) {
    if (resultsByType.get(type) === "pass") return 3;
    if (findOpenRequest(inspections, permit.id, type)) return 2;
    return resultsByType.has(type) || permit.requiredInspectionTypes.includes(type) ? 0 : 1;
  }
  return [...permit.allowedInspectionTypes].sort(
    (first, second) => getRank(first) - getRank(second),
  );
}

function describeTypeError(id, type, context) {
  const errorCode = getTypeErrorCode({ id, type }, context);
  if (errorCode !== "duplicate_request") return errorCode && `This permit doesn’t allow ${type}.`;
  const { status } = findOpenRequest(context.inspections, context.permit.id, type);
  return `${type} is already ${status} on this permit.`;
}

/**
 * Validates the form of the request with id, in the context of validateRequest. Returns errors, the
 * inline message by field, and blocker, why the form cannot be submitted (null when it can). The
 * date field words its own error. An empty contact field is flagged only once a date is chosen.
 */
export function checkRequestForm(id, { types, ...values }, context) {
  // Until the import ends, the permit's types and open requests are unknown rather than absent.
  if (context.permit.isImporting) return { errors: {}, blocker: "This permit is still loading" };

  const typeErrors = types.map((type) => describeTypeError(id, type, context)).filter(Boolean);
  const errorCodes = validateRequest({ ...values, id, type: types[0] }, context);
  const getTextError = (field) =>
    errorCodes[field] && (values[field] || values.preferredDate)
      ? getFieldErrorMessage(field, errorCodes[field])
      : undefined;
  const statusLabel = getPermitStatusDisplay(context.permit).label;

  const errors = {
    permitId:
      errorCodes.permitId &&
      `This permit is “${statusLabel}”. Only an issued or active permit can be booked.`,
    type: typeErrors.join("\n") || undefined,
    siteContactName: getTextError("siteContactName"),
    siteContactPhone: getTextError("siteContactPhone"),
    notes: getTextError("notes"),
  };
  const blockingField = Object.keys(BLOCKERS).find((field) => errorCodes[field] ?? errors[field]);
  const invalidTypes = types.filter((type) => getTypeErrorCode({ id, type }, context));
  const blocker =
    blockingField === "type" && invalidTypes.length > 0
      ? `Deselect ${invalidTypes.join(", ")} to continue`
      : BLOCKERS[blockingField];
  return { errors, blocker: blocker ?? null };
}
