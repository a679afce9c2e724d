/**
 * The synced collections that the app caches, each with the field that holds its parent's id.
 * A collection that is never read by parent is keyed by its own id.
 */
export const PARENT_KEYS = {
  users: "id",
  agencies: "id",
  agencyLinks: "id",
  projects: "id",
  permits: "projectId",
  inspections: "permitId",
  contacts: "projectId",
  threads: "projectId",
  messages: "threadId",
};

export const COLLECTIONS = Object.keys(PARENT_KEYS);
