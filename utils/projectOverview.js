import { getPermitProgress, getPermitStatusDisplay, isPermitBookable } from "./permitProgress";

export const MAX_NICKNAME_LENGTH = 60;

const SHOWN_TYPE_COUNT = 2;

export function listPermitInspections(permit, inspections) {
  return inspections.filter(({ permitId }) => permitId === permit.id);
}

/** Returns the permits with the bookable ones first, each part by number. */
export function sortPermits(permits) {
  return [...permits].sort(
    (first, second) =>
      isPermitBookable(second) - isPermitBookable(first) ||
      first.number.localeCompare(second.number),
  );
}

/**
 * Returns getPermitProgress summed over a project. Closed and expired permits do not count, and only
 * a bookable permit has unbookedTypes.
 */
export function getProjectProgress(permits, inspections) {
  const progresses = sortPermits(permits)
    .filter(({ status }) => status !== "closed" && status !== "expired")
    .map((permit) => {
      const progress = getPermitProgress(permit, listPermitInspections(permit, inspections));
      return isPermitBookable(permit) ? progress : { ...progress, unbookedTypes: [] };
    });

  return {
    requiredCount: progresses.reduce((total, { requiredCount }) => total + requiredCount, 0),
    passedTypes: progresses.flatMap(({ passedTypes }) => passedTypes),
    unbookedTypes: progresses.flatMap(({ unbookedTypes }) => unbookedTypes),
  };
}

/** Returns "Framing, Insulation +2". */
export function formatTypeList(types) {
  const shownText = types.slice(0, SHOWN_TYPE_COUNT).join(", ");
  const hiddenCount = types.length - SHOWN_TYPE_COUNT;
  return hiddenCount > 0 ? `${shownText} +${hiddenCount}` : shownText;
}

/** Returns "2 active, 1 on hold". Issued and active permits both count as active. */
export function formatPermitCounts(permits) {
  const countsByLabel = new Map();
  for (const permit of sortPermits(permits)) {
    const status = isPermitBookable(permit) ? "active" : permit.status;
    const label = getPermitStatusDisplay({ status }).label.toLowerCase();
    countsByLabel.set(label, (countsByLabel.get(label) ?? 0) + 1);
  }
  return [...countsByLabel].map(([label, count]) => `${count} ${label}`).join(", ");
}
