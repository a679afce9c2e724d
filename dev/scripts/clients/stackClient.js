const fs = require("node:fs");
const { completeAgencySignIn } = require("./agencySignIn");
const { createApiSession } = require("./apiSession");
const { createControlClient } = require("./controlClient");
const { createInboxClient } = require("./inboxClient");

/** Returns the clients of a running stack. Any process can call it with the stack's addresses. */
function createStackClient({ apiUrl, fakesUrl, clockFile }) {
  const control = createControlClient(fakesUrl);
  const inbox = createInboxClient(fakesUrl);
  const signIn = (profile) => createApiSession({ apiUrl, inbox }, profile);

  /**
   * Creates an agency account from accountSpec, signs its owner up, and links every agency in which
   * it has records. Resolves with the API session, plus `email` and the agency's `account`.
   */
  async function createContractor(accountSpec) {
    const account = await control.createAccount(accountSpec);
    const { login: email, name: displayName, phone } = account;
    const session = await signIn({ email, displayName, phone });
    for (const agencyId of new Set(account.records.map((record) => record.agencyId))) {
      await session.linkAgency(agencyId, account);
    }
    return { ...session, email, account };
  }

  return {
    apiUrl,
    fakesUrl,
    /** The stack's clock, in the shape of the app's `clock` service. */
    clock: { now: () => Date.now() + Number(fs.readFileSync(clockFile, "utf8")) },
    control,
    inbox,
    signIn,
    completeAgencySignIn,
    createContractor,
  };
}

module.exports = { createStackClient };
