import { isDeepStrictEqual } from "node:util";

import { COLLECTIONS } from "../../api/collections";
import { createSessionThunk } from "../../context/store/userSession";
import { readEntities } from "../../database/entities";
import { syncChanges } from "../support/launchApp";
import { auditRequest, findDoubleBookings } from "./bookingAudit";
import { findDisplayedMessage } from "./messageOperations";
import { listAgencyRecords } from "./scenario";

/** @typedef {{category: "lost" | "duplicated" | "cache" | "error", description: string}} Finding */

function* auditCopyCount(subject, copyCount, minimum, maximum) {
  if (copyCount < minimum || copyCount > maximum) {
    const category = copyCount < minimum ? "lost" : "duplicated";
    yield [category, `the destination has ${copyCount} of ${subject}; expected ${maximum}`];
  }
}

function listCachedCopies(phone, marker) {
  return phone.listSyncedRows("messages").filter(({ body }) => body.includes(marker));
}

/** Returns the number of copies of the text, and of each photo, that the destination has. */
function countMessageCopies({ marker, phone, photoIds, isInspectorThread }, phones, records) {
  if (isInspectorThread) {
    const comments = records.flatMap((record) => record.comments);
    const fileNames = records.flatMap((record) => record.documents.map((item) => item.fileName));
    return {
      textCount: comments.filter(({ text }) => text.includes(marker)).length,
      photoCounts: photoIds.map(
        (id) => fileNames.filter((name) => name.includes(id.replaceAll("-", ""))).length,
      ),
    };
  }
  const recipient = phones.find((candidate) => candidate !== phone);
  const copies = listCachedCopies(recipient, marker);
  const attachments = copies.flatMap((copy) => copy.attachments);
  return {
    textCount: copies.length,
    photoCounts: photoIds.map((id) => attachments.filter((item) => item.id === id).length),
  };
}

function* auditMessage(message, phones, records) {
  const state = findDisplayedMessage(message)?.state;
  const { textCount, photoCounts } = countMessageCopies(message, phones, records);
  const expectedCount = state === "failed" ? 0 : 1;
  yield* auditCopyCount(`the ${state} message`, textCount, expectedCount, expectedCount);
  // Photos go first, so the agency may have those of a failed message.
  for (const photoCount of photoCounts) {
    yield* auditCopyCount("a photo", photoCount, expectedCount, 1);
  }
}

function auditReply({ phone, marker }) {
  return auditCopyCount("the reply", listCachedCopies(phone, marker).length, 1, 1);
}

function listFindings(items, auditItem) {
  return items.flatMap((item) =>
    [...auditItem(item)].map(([category, text]) => ({
      category,
      description: `${item.marker} (${item.id ?? "agency"}): ${text}`,
    })),
  );
}

/** Compares the store and the SQLite file of `phone` with a new session's full sync. */
async function auditCache(phone) {
  const session = await phone.signIn();
  const storedRows = await phone.dispatch(
    createSessionThunk((context) => context.session.runDatabaseTask(readEntities)),
  );
  const indexRows = (rows) => new Map(rows.map((row) => [row.id, row]));
  const findings = [];
  for (const collection of COLLECTIONS) {
    const expectedRows = indexRows(await session.listEntities(collection));
    const layers = { SQLite: storedRows[collection], store: phone.listSyncedRows(collection) };
    for (const [layerName, rows] of Object.entries(layers)) {
      const actualRows = indexRows(rows);
      for (const id of new Set([...expectedRows.keys(), ...actualRows.keys()])) {
        if (!isDeepStrictEqual(actualRows.get(id), expectedRows.get(id))) {
          const description = `${phone.account.name}'s ${layerName} differs in ${collection} ${id}`;
          findings.push({ category: "cache", description });
        }
      }
    }
  }
  return findings;
}

/**
 * Compares what the phones accepted with the agency's records and the recipients' caches.
 *
 * @param {import("./scenario").Scenario} scenario
 * @returns {Promise<Finding[]>}
 */
export async function auditScenario(scenario) {
  const { phones, requests, messages, replies, doubleBookings } = scenario;
  await Promise.all(phones.map((phone) => phone.dispatch(syncChanges())));
  const records = await listAgencyRecords(scenario);
  return [
    ...[...new Set([...doubleBookings, ...findDoubleBookings(records)])].map((description) => ({
      category: "duplicated",
      description,
    })),
    ...listFindings([...requests.values()], (request) => auditRequest(request, records)),
    ...listFindings(messages, (message) => auditMessage(message, phones, records)),
    ...listFindings(replies, auditReply),
    ...(await Promise.all(phones.map(auditCache))).flat(),
  ];
}
