import { requestAgencyPoll } from "../../../api/sync";
import { replayOutbox } from "../outbox/sender";
import { ignoreError } from "../promises";
import { createSessionThunk } from "../userSession";
import { updateBadge, updateReminders } from "./notifications";
import { runSync } from "./sync";

/**
 * Pull to refresh: syncs, and asks the server to poll the user's agencies. What that poll finds
 * arrives with a later sync.
 */
export function refreshFromAgencies() {
  return createSessionThunk(async (context) => {
    requestAgencyPoll(context.session.sendRequest).catch(ignoreError);
    await runSync(context);
    replayOutbox(context).catch(ignoreError);
  });
}

/** Does what the listeners of a mounted app would: syncs, sends the outbox and notifies. */
export function syncInBackground() {
  return createSessionThunk(async (context) => {
    await runSync(context);
    await replayOutbox(context);
    await Promise.all([updateBadge(context), updateReminders(context)]);
  });
}
