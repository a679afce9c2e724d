import { getRow } from "../entityTable";

/** @returns {"restoring" | "signed_out" | "signed_in" | "failed"} */
export const selectSessionStatus = (state) => state.session.status;
export const selectIsSignedIn = (state) => state.session.status === "signed_in";
export const selectUserId = (state) => state.session.userId;
export const selectCurrentUser = (state) => getRow(state.entities.users, state.session.userId);

/** Whether the user had no agency link when signing in during this run of the app. */
export const selectIsFirstTimeUser = (state) => state.session.isFirstTimeUser;

/** Whether the server ended the last session. That user's unsent items are still on the phone. */
export const selectWasSessionExpired = (state) => state.session.wasExpired;

/** False without a connection, and also while requests fail or time out on one. */
export const selectIsOnline = (state) =>
  state.network.isConnected && state.network.isServerReachable;

/** False for a moment after a cold start, while the store holds only the first projects. */
export const selectIsCacheLoaded = (state) => state.sync.isCacheLoaded;

/** The ISO instant of this phone's last complete sync, or null before the first. */
export const selectLastSyncedAt = (state) => state.sync.lastSyncedAt;

/** The error code of the last sync, or null when it succeeded. */
export const selectSyncErrorCode = (state) => state.sync.errorCode;

/**
 * Whether an empty list or a missing row is really absent: the cache is fully loaded and has been
 * synced at least once. Until then a screen shows a skeleton, or selectSyncErrorCode's error.
 */
export const selectIsDataComplete = (state) =>
  state.sync.isCacheLoaded && state.sync.lastSyncedAt !== null;
