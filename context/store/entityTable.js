/**
 * An immutable table of rows, grouped by parent. Updating a row copies its group and the map of
 * groups, never a map of all rows, and leaves every other group referentially equal.
 *
 * @typedef {object} EntityTable
 * @property {Record<string, object[]>} rowsByParentId
 * @property {Record<string, string>} parentIdsById
 */

/** @type {EntityTable} */
export const EMPTY_TABLE = { rowsByParentId: {}, parentIdsById: {} };

/** Returns the row of `table` with `id`, or undefined. */
export function getRow(table, id) {
  return table.rowsByParentId[table.parentIdsById[id]]?.find((row) => row.id === id);
}

export function listRows(table) {
  return Object.values(table.rowsByParentId).flat();
}

/** Returns `table` with `rows` upserted and `removedIds` deleted; `row[parentKey]` groups a row. */
export function patchTable(table, parentKey, rows = [], removedIds = []) {
  const existingRemovedIds = removedIds.filter((id) => id in table.parentIdsById);
  if (rows.length === 0 && existingRemovedIds.length === 0) {
    return table;
  }

  const hasSameIds =
    existingRemovedIds.length === 0 &&
    rows.every((row) => table.parentIdsById[row.id] === row[parentKey]);
  const parentIdsById = hasSameIds ? table.parentIdsById : { ...table.parentIdsById };
  const changedGroups = new Map();

  function getChangedGroup(parentId) {
    if (!changedGroups.has(parentId)) {
      const groupRows = table.rowsByParentId[parentId] ?? [];
      changedGroups.set(parentId, new Map(groupRows.map((row) => [row.id, row])));
    }
    return changedGroups.get(parentId);
  }

  function removeRow(id) {
    getChangedGroup(parentIdsById[id]).delete(id);
    delete parentIdsById[id];
  }

  existingRemovedIds.forEach(removeRow);
  for (const row of rows) {
    if (parentIdsById[row.id] !== row[parentKey]) {
      if (row.id in parentIdsById) {
        removeRow(row.id);
      }
      parentIdsById[row.id] = row[parentKey];
    }
    getChangedGroup(row[parentKey]).set(row.id, row);
  }

  const rowsByParentId = { ...table.rowsByParentId };
  for (const [parentId, group] of changedGroups) {
    if (group.size > 0) {
      rowsByParentId[parentId] = [...group.values()];
    } else {
      delete rowsByParentId[parentId];
    }
  }
  return { rowsByParentId, parentIdsById };
}
