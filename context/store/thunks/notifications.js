import { claimPendingNotifications } from "../../../database/notifications";
import { listReminders } from "../../../utils/reminders";
import { ensureInstallationId } from "../credentials";
import { ignoreError } from "../promises";
import { selectUnreadCount } from "../selectors/messages";
import { selectProjectSummaries } from "../selectors/projectSummaries";
import { selectCurrentUser } from "../selectors/session";

function isCategoryEnabled(state, category) {
  return selectCurrentUser(state)?.notificationSettings[category] !== false;
}

/**
 * Displays `notification` unless its category is off or its thread is on screen.
 *
 * @param {Partial<import("../../../api/types").Notification>} notification
 */
export async function displayNotification({ getState, services, session }, notification) {
  const { id, title, body, category, kind, inspectionId, threadId, agencyId } = notification;
  const isOnScreen =
    Boolean(threadId) && threadId === session.visibleThreadId && services.appState.getIsActive();
  if (isCategoryEnabled(getState(), category) && !isOnScreen) {
    const data = { kind, inspectionId, threadId, agencyId };
    await services.pushGateway.display({ id, title, body, data }).catch(ignoreError);
  }
}

export async function displayPendingNotifications(context) {
  for (const notification of await context.session.runDatabaseTask(claimPendingNotifications)) {
    await displayNotification(context, notification);
  }
}

export function updateBadge({ getState, services }) {
  return services.pushGateway.setBadgeCount(selectUnreadCount(getState()));
}

function listReminderEntries({ project, agency, openVisits }) {
  return openVisits.map(({ inspection }) => ({ inspection, project, agency }));
}

/** Replaces the scheduled reminders when they differ from those last scheduled. */
export async function updateReminders({ getState, services, session }) {
  const state = getState();
  const entries = isCategoryEnabled(state, "reminders")
    ? selectProjectSummaries(state).flatMap(listReminderEntries)
    : [];
  const reminders = listReminders(entries, services.clock.now()).map(
    ({ fireAt, inspectionId, ...content }) => ({
      ...content,
      at: fireAt,
      data: { kind: "reminder", inspectionId },
    }),
  );
  // The gateway schedules nothing without permission, so a changed permission is a difference too.
  const remindersJson = JSON.stringify([reminders, await services.pushGateway.getPermission()]);
  if (remindersJson !== session.scheduledRemindersJson && !session.signal.aborted) {
    session.scheduledRemindersJson = remindersJson;
    await services.pushGateway.replaceScheduled(reminders);
  }
}

/** Registers for notifications, prompting if needed. Resolves with whether they are permitted. */
export async function registerNotifications(context) {
  const { services, session } = context;
  const isGranted = await services.pushGateway.register(await ensureInstallationId(services));
  await session.cacheLoad;
  await Promise.all([updateBadge(context), updateReminders(context)]);
  return isGranted;
}
