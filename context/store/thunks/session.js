import { createSession, requestCode, revokeSession } from "../../../api/auth";
import { createClient } from "../../../api/client";
import { deleteUser, updateUser } from "../../../api/users";
import { deleteUserDatabase } from "../../../database/connection";
import { loadCredentials, removeCredentials, saveCredentials } from "../credentials";
import { listUnsentPhotos, removePhotos } from "../outbox/photos";
import { ignoreError } from "../promises";
import { connectivityChanged } from "../slices/network";
import { sessionEnded, sessionRestoreFailed, sessionStarted } from "../slices/session";
import { createSessionThunk, openUserSession } from "../userSession";
import { loadFirstProjects, loadWholeCache } from "./cache";
import { registerNotifications } from "./notifications";
import { writeThroughServer } from "./sync";

function createPublicClient(getState, { apiUrl }) {
  return createClient({ apiUrl, getIsConnected: () => getState().network.isConnected });
}

/** Ends the session. An expired one keeps the user's database, and with it the outbox. */
function endSession({ wasExpired }) {
  return (dispatch, getState, { services, runtime }) => {
    async function releaseSession(session) {
      try {
        await session.close();
        await removeCredentials(services);
        await Promise.allSettled([
          services.pushGateway.unregister(),
          services.backgroundSync.unregister(),
          services.photos.clearCache(),
        ]);
        if (!wasExpired) {
          await removePhotos(services, listUnsentPhotos(getState().local));
          await deleteUserDatabase(services.sqlite, session.userId);
        }
      } finally {
        dispatch(sessionEnded({ wasExpired }));
      }
    }

    const { session } = runtime;
    if (session !== null) {
      runtime.session = null;
      runtime.sessionEnd = releaseSession(session);
    }
    return runtime.sessionEnd;
  };
}

/** Closes a session whose cache could not be loaded, so that restoreSession can open it again. */
function abortSession(session) {
  return async (dispatch, getState, { runtime }) => {
    if (session.signal.aborted) return;
    runtime.session = null;
    runtime.sessionRestore = null;
    await session.close().finally(() => dispatch(sessionRestoreFailed()));
  };
}

function startSession(credentials, { isFirstTimeUser, user } = {}) {
  return async (dispatch, getState, { services, runtime }) => {
    const onExpired = () => dispatch(endSession({ wasExpired: true })).catch(ignoreError);
    const session = await openUserSession(credentials, { dispatch, getState, services, onExpired });
    try {
      await session.writePatch(() => user && { changes: { users: [user] } });
      await loadFirstProjects({ session, dispatch });
    } catch (error) {
      await session.close();
      throw error;
    }
    session.cacheLoad = loadWholeCache({ session, dispatch, getState, services });
    session.cacheLoad.catch(() => dispatch(abortSession(session))).catch(ignoreError);
    runtime.session = session;
    dispatch(sessionStarted({ userId: session.userId, isFirstTimeUser }));
  };
}

/**
 * Resumes the stored session, without any network request. It runs once per store; after a failure,
 * which sets the session status to `failed`, it can be dispatched again.
 */
export function restoreSession() {
  return (dispatch, getState, { services, runtime }) => {
    async function readStoredSession() {
      dispatch(connectivityChanged(await services.connectivity.getIsOnline()));
      const credentials = await loadCredentials(services);
      await dispatch(credentials ? startSession(credentials) : sessionEnded());
    }

    runtime.sessionRestore ??= readStoredSession().catch(() => {
      runtime.sessionRestore = null;
      dispatch(sessionRestoreFailed());
    });
    return runtime.sessionRestore;
  };
}

/** Has a sign-in code mailed to `email`. */
export function requestSignInCode(email) {
  return async (dispatch, getState, { services }) => {
    await requestCode(createPublicClient(getState, services), email);
  };
}

/**
 * Signs in and resolves with `{ user, hasAgencyLinks }`. For a new user without `displayName` it
 * rejects with `profile_required`, and the code stays usable.
 *
 * @param {{ email: string, code: string, displayName?: string, phone?: string }} form
 */
export function signIn(form) {
  return async (dispatch, getState, { services }) => {
    const sendRequest = createPublicClient(getState, services);
    const { user, hasAgencyLinks, ...tokens } = await createSession(sendRequest, form);
    const credentials = { ...tokens, userId: user.id };
    await saveCredentials(services, credentials);
    await dispatch(startSession(credentials, { user, isFirstTimeUser: !hasAgencyLinks }));
    return { user, hasAgencyLinks };
  };
}

/** Deletes the user's data from the phone, also offline. Warn first: see selectUnsentCounts. */
export function signOut() {
  return createSessionThunk(async ({ dispatch, getState, services, session }) => {
    const { refreshToken } = session.getTokens();
    revokeSession(createPublicClient(getState, services), refreshToken).catch(ignoreError);
    await dispatch(endSession({ wasExpired: false }));
  });
}

/** Deletes the account on the server, then the user's data on the phone. Needs a connection. */
export function deleteAccount() {
  return createSessionThunk(async ({ dispatch, session }) => {
    await deleteUser(session.sendRequest);
    await dispatch(endSession({ wasExpired: false }));
  });
}

/** Shows the system's notification prompt if it is due. Resolves with whether it was granted. */
export function enableNotifications() {
  return createSessionThunk(registerNotifications);
}

/**
 * Saves profile changes and resolves with the User. Needs a connection.
 *
 * @param {{ displayName?: string, phone?: string | null, notificationSettings?: object }} changes
 */
export function updateProfile(changes) {
  return createSessionThunk((context) => {
    const { userId, sendRequest } = context.session;
    return writeThroughServer(context, "users", userId, () => updateUser(sendRequest, changes));
  });
}
