import { io } from "socket.io-client";

const REJECTED_RETRY_DELAY_MS = 10_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/**
 * Opens the live connection and returns the function that closes it. `onChange` is called when the
 * server reports a change, and after each connect, since events may have been missed before it.
 *
 * @param {{ apiUrl: string, getAccessToken: () => Promise<string>, onChange: () => void }} options
 */
export function openSocket({ apiUrl, getAccessToken, onChange }) {
  const socket = io(apiUrl, {
    transports: ["websocket"],
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    auth: async (sendAuth) => sendAuth({ token: await getAccessToken() }),
  });
  let retryTimer = null;

  // Socket.IO reconnects by itself after a network failure, but not after the server's rejection.
  function scheduleRetryIfRejected() {
    if (!socket.active) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(() => socket.connect(), REJECTED_RETRY_DELAY_MS);
    }
  }

  socket.on("connect", onChange);
  socket.on("changed", onChange);
  socket.on("connect_error", scheduleRetryIfRejected);
  socket.on("disconnect", scheduleRetryIfRejected);

  return function closeSocket() {
    socket.off();
    socket.disconnect();
    clearTimeout(retryTimer);
  };
}
