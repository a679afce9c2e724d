import { createSelector } from "@reduxjs/toolkit";

import { ignoreError, waitForDelay } from "../promises";
import { selectAgencyLinks } from "../selectors/agencies";
import { selectUnreadCount } from "../selectors/messages";
import { selectProjectGraphs } from "../selectors/projectGraphs";
import { selectCurrentUser, selectIsCacheLoaded } from "../selectors/session";
import { registerNotifications, updateBadge, updateReminders } from "../thunks/notifications";
import { saveFirstProjectIds } from "../thunks/projects";
import { watchState } from "./watchState";

const DEBOUNCE_MS = 300;

const selectHasAgencyLinks = (state) => selectAgencyLinks(state).length > 0;
const selectBadgeCount = (state) => (selectIsCacheLoaded(state) ? selectUnreadCount(state) : null);

/** Changes whenever the reminders or the order of the projects may change; null until loaded. */
const selectProjectInputs = createSelector(
  [selectIsCacheLoaded, selectProjectGraphs, selectCurrentUser],
  (isCacheLoaded, graphs, user) => (isCacheLoaded ? { graphs, user } : null),
);

/** Keeps the badge, the reminders and the cold-start projects current. Returns the stop functions. */
export function startDeviceUpdates(store, context) {
  const { getState, services } = context;

  async function handleProjectInputs(inputs, signal) {
    await waitForDelay(DEBOUNCE_MS, signal);
    if (inputs !== null && !signal.aborted) {
      const projectIds = inputs.graphs.map(({ project }) => project.id);
      await Promise.all([updateReminders(context), saveFirstProjectIds(context, projectIds)]);
    }
  }

  function handleAppState() {
    // Timers stop in the background, and the permission may have changed in the system settings.
    if (selectIsCacheLoaded(getState())) {
      updateReminders(context).catch(ignoreError);
    }
  }

  services.backgroundSync.register().catch(ignoreError);
  return [
    // The permission prompt waits until there is an agency to be notified about.
    watchState(
      store,
      selectHasAgencyLinks,
      (hasLinks) => hasLinks && registerNotifications(context),
    ),
    watchState(store, selectBadgeCount, (count) => count !== null && updateBadge(context)),
    watchState(store, selectProjectInputs, handleProjectInputs),
    services.appState.subscribe(handleAppState),
  ];
}
