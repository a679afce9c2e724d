import { createSelector } from "@reduxjs/toolkit";

import { ignoreError, waitForDelay } from "../promises";
import { selectUnreadCount } from "../selectors/messages";
import { selectProjectSummaries } from "../selectors/projectSummaries";
import { selectCurrentUser, selectIsCacheLoaded } from "../selectors/session";
import { registerNotifications, updateBadge, updateReminders } from "../thunks/notifications";
import { saveFirstProjectIds } from "../thunks/projects";
import { watchState } from "./watchState";

const DEBOUNCE_MS = 300;

const selectBadgeCount = (state) => (selectIsCacheLoaded(state) ? selectUnreadCount(state) : null);

/** Changes whenever the reminders or the order of the projects may change; null until loaded. */
const selectProjectInputs = createSelector(
  [selectIsCacheLoaded, selectProjectSummaries, selectCurrentUser],
  (isCacheLoaded, summaries, user) => (isCacheLoaded ? { summaries, user } : null),
);

/** Keeps the badge, the reminders and the cold-start projects current. Returns the stop functions. */
export function startDeviceUpdates(store, context) {
  const { getState, services } = context;

  async function handleProjectInputs(inputs, signal) {
    await waitForDelay(DEBOUNCE_MS, signal);
    if (inputs !== null && !signal.aborted) {
      const projectIds = inputs.summaries.map(({ project }) => project.id);
      await Promise.all([updateReminders(context), saveFirstProjectIds(context, projectIds)]);
    }
  }

  function handleAppState() {
    // Timers stop in the background, and the permission may have changed in the system settings.
    if (selectIsCacheLoaded(getState())) {
      updateReminders(context).catch(ignoreError);
    }
  }

  async function registerIfPermitted() {
    // The prompt is left to enableNotifications, which a screen dispatches with an explanation.
    if ((await services.pushGateway.getPermission()) === "granted") {
      await registerNotifications(context);
    }
  }

  registerIfPermitted().catch(ignoreError);
  services.backgroundSync.register().catch(ignoreError);
  return [
    watchState(store, selectBadgeCount, (count) => count !== null && updateBadge(context)),
    watchState(store, selectProjectInputs, handleProjectInputs),
    services.appState.subscribe(handleAppState),
  ];
}
