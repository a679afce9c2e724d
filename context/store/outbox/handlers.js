import { createInspection, deleteInspection, updateCorrection } from "../../../api/inspections";
import {
  createMessage,
  deleteMessage,
  markMessagesRead,
  uploadAttachment,
} from "../../../api/messages";
import { updateProject } from "../../../api/projects";
import { getRefusalMessage } from "../../../utils/errorMessages";
import { getProjectTitle } from "../../../utils/projectSummary";
import { getIsoNow } from "../clock";
import { LOOKUP_IDS } from "../lookups";
import { OUTBOX_KINDS } from "../outboxKinds";
import { selectInspectionGraph } from "../selectors/projectGraphs";
import { selectPermit } from "../selectors/projects";
import { applyReadMark } from "../selectors/unsentEdits";
import { displayNotification } from "../thunks/notifications";
import { writeServerResult, writeThroughServer } from "../thunks/sync";
import { createItemRemoval, updateItem } from "./items";
import { removePhotos } from "./photos";

/** Sends `item` with `sendWrite`, and replaces it with the row of `collection` in the response. */
function sendItem(context, item, collection, sendWrite) {
  return writeThroughServer(context, collection, item.entityId, sendWrite, createItemRemoval(item));
}

/** Dropping the item reverts the edit on screen to the server's value. */
function dropItem({ session }, item) {
  return session.writePatch(() => createItemRemoval(item));
}

/** Drops a nickname or correction, and keeps the reason for the screen of its entity. */
function refuseEditItem({ session }, item, { code, fields }) {
  return session.writePatch((state) => {
    const refusal = {
      id: LOOKUP_IDS.getEditRefusalId(item.entityId),
      projectId: selectPermit(state, item.parentId)?.projectId ?? item.parentId,
      value: { kind: item.kind, payload: item.payload, error: { code, fields } },
    };
    return { ...createItemRemoval(item), changes: { lookups: [refusal] } };
  });
}

function sendRequestItem(context, item) {
  return sendItem(context, item, "inspections", () =>
    createInspection(context.session.sendRequest, item.payload, item.id),
  );
}

/** Turns a request that the server rejected into an editable draft, and tells the user. */
async function refuseRequestItem(context, item, error) {
  const draft = {
    ...item.payload,
    syncState: "error",
    refusalCode: Object.values(error.fields)[0] ?? error.code,
    refusalReason: error.code === "agency_refused" ? error.message : null,
    createdAt: item.createdAt,
    updatedAt: getIsoNow(context.services),
  };
  await context.session.writePatch(() => ({
    ...createItemRemoval(item),
    changes: { drafts: [draft] },
  }));

  const project = selectInspectionGraph(context.getState(), draft.id)?.project;
  await displayNotification(context, {
    id: `refused-${item.id}`,
    kind: "refused",
    category: "problems",
    title: `${draft.type} not booked`,
    body: [project && getProjectTitle(project), getRefusalMessage(draft)]
      .filter(Boolean)
      .join(": "),
    inspectionId: draft.id,
  });
}

async function sendDiscardItem({ session }, item) {
  await deleteInspection(session.sendRequest, item.entityId);
  await writeServerResult(session, () => ({
    removals: { outbox: [item.id], inspections: [item.entityId] },
  }));
}

function sendCorrectionItem(context, item) {
  return sendItem(context, item, "inspections", () =>
    updateCorrection(context.session.sendRequest, item.entityId, item.payload),
  );
}

function sendNicknameItem(context, item) {
  return sendItem(context, item, "projects", () =>
    updateProject(context.session.sendRequest, item.entityId, item.payload),
  );
}

async function sendMessageItem(context, item) {
  const { services, session } = context;
  const { id, threadId, body, attachments, photos } = item.payload;
  const uploadedIds = [...(item.uploadedPhotoIds ?? [])];
  for (const photo of photos.filter((candidate) => !uploadedIds.includes(candidate.id))) {
    const formPart = await services.photos.createFormPart(photo);
    await uploadAttachment(session.sendRequest, threadId, photo.id, formPart);
    uploadedIds.push(photo.id);
    await updateItem(session, item.id, { uploadedPhotoIds: [...uploadedIds] });
  }
  const attachmentIds = attachments.map((attachment) => attachment.id);
  await sendItem(context, item, "messages", () =>
    createMessage(session.sendRequest, threadId, { id, body, attachmentIds }),
  );
  await removePhotos(services, photos);
}

/** The server deletes uploads that no message claims, so a later retry uploads them again. */
function refuseMessageItem({ session }, item, error) {
  const fields = { status: "refused", errorCode: error.code, uploadedPhotoIds: [] };
  return updateItem(session, item.id, fields);
}

async function sendMessageDiscardItem({ session }, item) {
  await deleteMessage(session.sendRequest, item.parentId, item.entityId);
  await writeServerResult(session, () => ({
    removals: { outbox: [item.id], messages: [item.entityId] },
  }));
}

/** Also settles a refused mark: an open thread would otherwise queue it again without end. */
function commitReadMarkItem({ session }, item) {
  const { messageIds } = item.payload;
  return writeServerResult(session, (state) => {
    const messages = (state.entities.messages.rowsByParentId[item.parentId] ?? [])
      .filter(({ id }) => messageIds.includes(id))
      .map((message) => applyReadMark(item, message));
    return { ...createItemRemoval(item), changes: { messages } };
  });
}

async function sendReadMarkItem(context, item) {
  await markMessagesRead(context.session.sendRequest, item.parentId, item.payload.messageIds);
  await commitReadMarkItem(context, item);
}

/**
 * Per kind: `send(context, item)` delivers the item and removes it from the outbox;
 * `refuse(context, item, error)` settles an item that the server definitively rejected.
 */
export const OUTBOX_HANDLERS = {
  [OUTBOX_KINDS.inspectionRequest]: { send: sendRequestItem, refuse: refuseRequestItem },
  [OUTBOX_KINDS.inspectionDiscard]: { send: sendDiscardItem, refuse: dropItem },
  [OUTBOX_KINDS.correction]: { send: sendCorrectionItem, refuse: refuseEditItem },
  [OUTBOX_KINDS.nickname]: { send: sendNicknameItem, refuse: refuseEditItem },
  [OUTBOX_KINDS.message]: { send: sendMessageItem, refuse: refuseMessageItem },
  [OUTBOX_KINDS.messageDiscard]: { send: sendMessageDiscardItem, refuse: dropItem },
  [OUTBOX_KINDS.readMark]: { send: sendReadMarkItem, refuse: commitReadMarkItem },
};
