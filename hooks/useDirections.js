import { useCallback } from "react";

import { useServices } from "../context/ServicesContext";
import { getFullAddress, hasCoordinates } from "../utils/projectSummary";

/** Returns the project's address, else its "lat,lng", else null. */
function getDestination(project) {
  return (
    getFullAddress(project) ?? (hasCoordinates(project) ? `${project.lat},${project.lng}` : null)
  );
}

function hasDirections(project) {
  return getDestination(project) !== null;
}

/** Returns openDirections(project), which needs no location permission, and hasDirections(project). */
export function useDirections() {
  const { directions, confirmAction, sharing } = useServices();

  const openDirections = useCallback(
    async (project) => {
      const destination = getDestination(project);
      if (await directions.open(destination)) return;

      const shouldShare = await confirmAction({
        title: "No maps app found",
        message: `The job is at ${destination}.`,
        confirmLabel: "Share address",
        cancelLabel: "Close",
      });
      if (shouldShare) await sharing.shareText({ title: "Job address", message: destination });
    },
    [directions, confirmAction, sharing],
  );

  return { openDirections, hasDirections };
}
