const { randomUUID } = require("node:crypto");

const SHARED_ADDRESS = "418 Alder St";

function sendMessage(session, threadId, body) {
  return session.sendRequest("POST", `/threads/${threadId}/messages`, { id: randomUUID(), body });
}

/**
 * Starts a conversation with Priya and one with an inspector on Sam's failed framing job. Does
 * nothing once Sam has a message, or if the job is no longer as the fixtures describe it.
 */
async function seedConversations(control, samSession, priyaSession) {
  if ((await samSession.listEntities("messages")).length > 0) return;
  const projects = await samSession.listEntities("projects");
  const project = projects.find(({ address }) => address === SHARED_ADDRESS);
  const permits = await samSession.listEntities("permits");
  const permit = permits.find(
    ({ projectId, type }) => projectId === project?.id && type === "Addition",
  );
  const threads = await samSession.listEntities("threads");
  const projectThreads = threads.filter(({ projectId }) => projectId === project?.id);
  const contractorThread = projectThreads.find(({ permitId }) => !permitId);
  const inspectorThread = projectThreads.find(({ permitId }) => permit && permitId === permit.id);
  if (!contractorThread || !inspectorThread) return;

  const sendToThread = (session, body) => sendMessage(session, contractorThread.id, body);
  await sendToThread(
    samSession,
    "Framing failed on nail plates. Can you check your runs upstairs?",
  );
  await sendToThread(priyaSession, "I’ll be there at 7 tomorrow with a box of them.");

  const question = "Does the soffit need blocking on both sides?";
  const { id } = await sendMessage(samSession, inspectorThread.id, question);
  await samSession.waitForEntity("messages", (item) => item.id === id && item.state === "sent");
  await control.replyToComment(permit.externalId, "Both sides, and at the drop by the stairs.");
}

module.exports = { seedConversations };
