import { requestSignInCode, signIn } from "../../context/store/thunks/session";

const POLL_INTERVAL_MS = 250;
const MAX_POLL_COUNT = 60;

/** Returns the newest mail to email that carries a sign-in code, or undefined. */
async function fetchNewestCodeMail(email) {
  const inboxUrl = process.env.EXPO_PUBLIC_DEV_INBOX_URL;
  const response = await fetch(
    new URL(`/inbox/messages?to=${encodeURIComponent(email)}`, inboxUrl).href,
  );
  const { messages } = await response.json();
  return messages.find((mail) => mail.code);
}

async function waitForCode(email, previousMailId) {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    const mail = await fetchNewestCodeMail(email);
    if (mail && mail.id !== previousMailId) {
      return mail.code;
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`No sign-in code for ${email} reached the dev inbox`);
}

/** Runs the product's own sign-in for a test login, reading the code from the dev inbox. */
export async function signInTestUser(store, { email, displayName, phone }) {
  const previousMail = await fetchNewestCodeMail(email);
  await store.dispatch(requestSignInCode(email));
  const code = await waitForCode(email, previousMail?.id);
  await store.dispatch(signIn({ email, code, displayName, phone }));
}
