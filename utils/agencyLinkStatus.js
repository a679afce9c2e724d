import { formatAge } from "./syncLabels";

const LINK_STATE_DISPLAYS = {
  linked: { label: "Linked", icon: "checkmark-circle", tone: "success" },
  importing: { label: "Importing", icon: "cloud-download", tone: "primary" },
  stale: { label: "Not responding", icon: "warning", tone: "warning" },
  refused: { label: "Access refused", icon: "warning", tone: "warning" },
  expired: { label: "Expired", icon: "alert-circle", tone: "warning" },
  revoked: { label: "Revoked", icon: "alert-circle", tone: "warning" },
};

/**
 * True when the link gets no new data and allows no writes until the user signs in again. link is
 * undefined while only its agency has synced.
 */
export function needsRelink(link) {
  return link !== undefined && link.status !== "active";
}

/** Returns "linked", "importing", "stale", "refused", "expired" or "revoked". */
export function getLinkState(link) {
  if (needsRelink(link)) return link.status;
  if (link.syncErrorCode) return link.syncErrorCode === "agency_refused" ? "refused" : "stale";
  return link.lastSyncAt ? "linked" : "importing";
}

/** Returns {label, icon, tone}. */
export function getLinkDisplay(link) {
  return LINK_STATE_DISPLAYS[getLinkState(link)];
}

/** Returns how fresh the agency's data is, such as "Updated 5 minutes ago". */
export function getFreshnessLabel(link, now) {
  return link.lastSyncAt ? `Updated ${formatAge(link.lastSyncAt, now)}` : "No projects read yet";
}

/** Returns the notice for the "refused" state, in which retrying alone may never help. */
export function getAccessRefusalMessage(agency) {
  return `${agency.name} is refusing access to your permits, so they may be out of date. Check your account on their website, or call them.`;
}
