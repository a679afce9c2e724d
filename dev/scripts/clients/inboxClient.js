const { waitUntil } = require("../waitUntil");
const { createHttpClient } = require("./httpClient");

function createInboxClient(fakesUrl) {
  const client = createHttpClient(`${fakesUrl}/inbox`);

  /** Resolves with [{id, subject, text, html, code}], newest first. */
  async function listMails(recipient) {
    return (await client.get("/messages", { params: { to: recipient } })).data.messages;
  }

  /** Resolves with the newest mail to recipient that matches predicate, once there is one. */
  function waitForMail(recipient, predicate = () => true) {
    return waitUntil(async () => (await listMails(recipient)).find(predicate), {
      description: `a mail to ${recipient}`,
    });
  }

  /** Runs requestCode, and resolves with the sign-in code that recipient gets because of it. */
  async function receiveSignInCode(recipient, requestCode) {
    const lastMailId = (await listMails(recipient))[0]?.id ?? 0;
    await requestCode();
    const isNewCode = ({ id, code, subject }) => id > lastMailId && code && /code/i.test(subject);
    return (await waitForMail(recipient, isNewCode)).code;
  }

  return { listMails, waitForMail, receiveSignInCode };
}

module.exports = { createInboxClient };
