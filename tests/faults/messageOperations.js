import { selectThreadMessages } from "../../context/store/selectors/messages";
import { markThreadRead, retryMessage, sendMessage } from "../../context/store/thunks/messages";
import { listAgencyRecords } from "./scenario";

const PHOTO_PROBABILITY = 0.2;

/** Returns the message as its sender's thread screen shows it, or undefined. */
export function findDisplayedMessage({ phone, threadId, id }) {
  return phone.select(selectThreadMessages, threadId).find((message) => message.id === id);
}

function pickThread({ phone, random }, predicate) {
  const addresses = new Map(phone.listSyncedRows("projects").map((row) => [row.id, row.address]));
  const getAddress = (thread) => addresses.get(thread.projectId);
  const threads = phone.listSyncedRows("threads").filter(predicate);
  // Ids differ between runs, so they must not decide the order.
  return random.pickItem(
    threads.sort((first, second) => getAddress(first).localeCompare(getAddress(second))),
  );
}

async function sendToThread(step, isInspectorThread) {
  const { scenario, phone, random, marker } = step;
  const thread = pickThread(step, ({ permitId }) => Boolean(permitId) === isInspectorThread);
  phone.services.photos.pickCount = random.drawBoolean(PHOTO_PROBABILITY)
    ? random.drawInteger(1, 2)
    : 0;
  const { photos } = await phone.services.photos.pick({ source: "library", limit: 2 });
  const id = await phone.dispatch(sendMessage({ threadId: thread.id, body: marker, photos }));
  const photoIds = photos.map((photo) => photo.id);
  scenario.messages.push({ id, marker, phone, threadId: thread.id, isInspectorThread, photoIds });
  return true;
}

async function retryFailedMessage({ scenario, random }) {
  const message = random.pickItem(
    scenario.messages.filter((candidate) => findDisplayedMessage(candidate)?.state === "failed"),
  );
  await message?.phone.dispatch(retryMessage(message.id));
  return Boolean(message);
}

async function replyAsInspector({ scenario, random, marker }) {
  const records = await listAgencyRecords(scenario);
  const questions = records.flatMap((record) =>
    record.comments.flatMap(({ text }) => {
      const message = scenario.messages.find((candidate) => text.includes(candidate.marker));
      return message ? [{ recordId: record.id, text, message }] : [];
    }),
  );
  const question = random.pickItem(questions);
  if (!question) {
    return false;
  }
  const [tag] = question.text.match(/\[GT-\w+\]/);
  await scenario.stack.control.addStaffComment(question.recordId, `${marker} ${tag}`);
  scenario.replies.push({ marker, phone: question.message.phone });
  return true;
}

async function readThread(step) {
  const thread = pickThread(step, ({ lastMessageAt }) => lastMessageAt);
  if (thread) {
    await step.phone.dispatch(markThreadRead(thread.id));
  }
  return Boolean(thread);
}

export const MESSAGE_OPERATIONS = {
  contractorMessage: { weight: 6, run: (step) => sendToThread(step, false) },
  inspectorMessage: { weight: 5, run: (step) => sendToThread(step, true) },
  messageRetry: { weight: 1, run: retryFailedMessage },
  inspectorReply: { weight: 2, run: replyAsInspector },
  readMark: { weight: 1, run: readThread },
};
