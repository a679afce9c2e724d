import { createSelector } from "@reduxjs/toolkit";

import {
  compareThreadSummaries,
  getProjectLabel,
  getThreadSearchKey,
  summarizeThread,
} from "../../../utils/threads";
import { selectAgenciesById } from "./agencies";
import { createStableSelector, EMPTY_LIST, indexBy, memoizeByReference } from "./memoize";
import {
  selectMessagesByThreadId,
  selectOwnContactIdsByThreadId,
  selectThreads,
  selectUnreadCountsByThreadId,
} from "./messages";
import { selectMessageDrafts } from "./outbox";
import {
  selectContactsById,
  selectPermit,
  selectPermitsById,
  selectProjectsById,
} from "./projects";

/**
 * A thread joined with its related rows. It keeps its identity until one of them changes.
 *
 * @typedef {object} ThreadGraph
 * @property {import("../../../api/types").Thread} thread
 * @property {import("../../../api/types").Project} project
 * @property {import("../../../api/types").Agency} agency
 * @property {import("../../../api/types").Permit | undefined} permit Set on inspector threads.
 * @property {import("../../../api/types").Contact} recipient The other participant.
 * @property {string} ownContactId
 * @property {string} projectLabel
 * @property {string} searchKey
 */

const createGraph = memoizeByReference(
  (thread, project, agency, permit, recipient, ownContactId) => {
    const rows = { thread, project, agency, permit, recipient, ownContactId };
    return { ...rows, projectLabel: getProjectLabel(rows), searchKey: getThreadSearchKey(rows) };
  },
);

/** The ThreadGraph of every thread whose two participants are cached. */
const selectThreadGraphs = createStableSelector(
  [
    selectThreads,
    selectProjectsById,
    selectAgenciesById,
    selectPermitsById,
    selectContactsById,
    selectOwnContactIdsByThreadId,
  ],
  (threads, projectsById, agenciesById, permitsById, contactsById, ownContactIds) =>
    threads.flatMap((thread) => {
      const ownContactId = ownContactIds[thread.id];
      const recipient = contactsById[thread.participantIds.find((id) => id !== ownContactId)];
      if (!ownContactId || !recipient) return [];
      const project = projectsById[thread.projectId];
      const agency = agenciesById[project.agencyId];
      const permit = permitsById[thread.permitId];
      return createGraph(thread, project, agency, permit, recipient, ownContactId);
    }),
);

const selectThreadGraphsById = createSelector([selectThreadGraphs], (graphs) =>
  Object.fromEntries(graphs.map((graph) => [graph.thread.id, graph])),
);

/** @returns {ThreadGraph | undefined} */
export const selectThreadGraph = (state, threadId) => selectThreadGraphsById(state)[threadId];

/** Whether the user may write to the thread: false for an inspector whose agency has messaging off. */
export function isThreadWritable({ recipient, agency }) {
  return recipient.role !== "inspector" || agency.isMessagingEnabled;
}

export const selectWritableThreadGraphs = createSelector([selectThreadGraphs], (graphs) =>
  graphs.filter(isThreadWritable),
);

const createSummary = memoizeByReference(summarizeThread);

/** The summary of each thread that has a message or a draft, newest first; see summarizeThread. */
export const selectThreadSummaries = createStableSelector(
  [selectThreadGraphs, selectMessagesByThreadId, selectUnreadCountsByThreadId, selectMessageDrafts],
  (graphs, messagesByThreadId, unreadCounts, drafts) => {
    const draftsByThreadId = indexBy(drafts);
    return graphs
      .flatMap((graph) => {
        const { id } = graph.thread;
        const messages = messagesByThreadId[id] ?? EMPTY_LIST;
        const draft = draftsByThreadId[id];
        if (messages.length === 0 && !draft) return [];
        return createSummary(graph, messages, unreadCounts[id] ?? 0, draft);
      })
      .sort(compareThreadSummaries);
  },
);

const filterByProject = memoizeByReference((graphs, projectId) =>
  graphs.filter(({ project }) => project.id === projectId),
);

export const selectProjectThreadSummaries = (state, projectId) =>
  filterByProject(selectThreadSummaries(state), projectId);
export const selectProjectWritableThreadGraphs = (state, projectId) =>
  filterByProject(selectWritableThreadGraphs(state), projectId);

/** Returns the id of the writable thread with the inspection's inspector on its permit, if any. */
export function selectInspectorThreadId(state, { permitId, inspectorContactId }) {
  const projectId = selectPermit(state, permitId)?.projectId;
  return selectProjectWritableThreadGraphs(state, projectId).find(
    ({ thread, recipient }) => thread.permitId === permitId && recipient.id === inspectorContactId,
  )?.thread.id;
}
