import { countUnsent, selectDrafts, selectMessageDrafts, selectOutboxItems } from "./outbox";
import { selectProjects } from "./projects";

function listChildIds(table, parentIds) {
  return parentIds.flatMap((parentId) => table.rowsByParentId[parentId] ?? []).map(({ id }) => id);
}

/** Returns the ids of the synced rows under `agencyId`, by collection. */
export function listAgencyEntityIds(state, agencyId) {
  const { entities } = state;
  const projects = selectProjects(state)
    .filter((project) => project.agencyId === agencyId)
    .map(({ id }) => id);
  const permits = listChildIds(entities.permits, projects);
  const threads = listChildIds(entities.threads, projects);
  return {
    agencies: [agencyId],
    projects,
    permits,
    threads,
    contacts: listChildIds(entities.contacts, projects),
    inspections: listChildIds(entities.inspections, permits),
    messages: listChildIds(entities.messages, threads),
  };
}

/** Returns the local records that belong to the projects of `agencyId`, by list. */
export function listAgencyLocalRecords(state, agencyId) {
  const { projects, permits, threads } = listAgencyEntityIds(state, agencyId);
  const parentIds = new Set([...projects, ...permits, ...threads]);
  return {
    outbox: selectOutboxItems(state).filter((item) => parentIds.has(item.parentId)),
    drafts: selectDrafts(state).filter((draft) => parentIds.has(draft.permitId)),
    messageDrafts: selectMessageDrafts(state).filter((draft) => parentIds.has(draft.id)),
    lookups: state.local.lookups.filter((lookup) => parentIds.has(lookup.projectId)),
  };
}

/** Counts what unlinking `agencyId` would lose; see countUnsent. Not memoized: call it on demand. */
export function countAgencyUnsent(state, agencyId) {
  const { outbox, drafts, messageDrafts } = listAgencyLocalRecords(state, agencyId);
  return countUnsent(outbox, [...drafts, ...messageDrafts]);
}
