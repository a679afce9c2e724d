import { deleteRows } from "./jsonRows";

/** Stores the notifications not seen before; with `isPending`, they wait to be displayed. */
export async function writeNotifications(connection, { changes = {}, removals = {} }, isPending) {
  await deleteRows(connection, "notifications", removals.notifications);
  if (changes.notifications?.length > 0) {
    await connection.runAsync(
      `INSERT OR IGNORE INTO notifications (id, is_pending, data)
       SELECT value ->> 'id', ?, value FROM json_each(?)`,
      [Number(isPending), JSON.stringify(changes.notifications)],
    );
  }
}

/** Returns the notifications that wait to be displayed, oldest first. Each is returned once. */
export async function claimPendingNotifications(connection) {
  const rows = await connection.getAllAsync(
    "UPDATE notifications SET is_pending = 0 WHERE is_pending = 1 RETURNING data",
  );
  return rows
    .map(({ data }) => JSON.parse(data))
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
}
