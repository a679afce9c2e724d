import { openUserDatabase } from "../../database/connection";
import { readEntities } from "../../database/entities";
import { readLocalRecords } from "../../database/localRecords";
import { migrateDatabase, MIGRATIONS } from "../../database/migrations";
import { writePatch, writeSyncPage } from "../../database/patches";
import { readSyncState } from "../../database/syncState";
import { buildMessage, NOW } from "../support/entities";
import { createFakeSqlite } from "../support/fakes/createFakeSqlite";

const OUTBOX = [{ id: "second-by-name" }, { id: "first-by-name" }];

async function openConnection(migrations) {
  const connection = await createFakeSqlite().openDatabaseAsync("test.db");
  await migrateDatabase(connection, migrations);
  return connection;
}

test("upgrading from the first schema keeps the outbox and its order", async () => {
  const connection = await openConnection(MIGRATIONS.slice(0, 1));
  await writePatch(connection, { changes: { outbox: OUTBOX } });

  await migrateDatabase(connection, [...MIGRATIONS, "ALTER TABLE outbox ADD COLUMN note TEXT"]);

  expect((await readLocalRecords(connection)).outbox).toEqual(OUTBOX);
  expect(await connection.getFirstAsync("PRAGMA user_version")).toEqual({
    user_version: MIGRATIONS.length + 1,
  });
});

test("a failed migration changes nothing", async () => {
  const connection = await openConnection();
  await writePatch(connection, { changes: { outbox: OUTBOX } });

  const migration = migrateDatabase(connection, [...MIGRATIONS, "DELETE FROM outbox; NOT SQL"]);

  await expect(migration).rejects.toThrow();
  expect((await readLocalRecords(connection)).outbox).toEqual(OUTBOX);
});

test("an updated outbox item keeps its position", async () => {
  const connection = await openConnection();
  await writePatch(connection, { changes: { outbox: OUTBOX } });
  const updatedItem = { ...OUTBOX[0], wasTransmitted: true };

  await writePatch(connection, { changes: { outbox: [updatedItem] } });

  expect((await readLocalRecords(connection)).outbox).toEqual([updatedItem, OUTBOX[1]]);
});

test("a page that cannot be written leaves the rows and the cursor unchanged", async () => {
  const connection = await openConnection();
  await connection.execAsync("DROP TABLE notifications");
  const changes = { messages: [buildMessage()], notifications: [{ id: "notification-1" }] };

  await expect(writeSyncPage(connection, { cursor: "next", changes }, NOW)).rejects.toThrow();

  expect((await readEntities(connection)).messages).toEqual([]);
  expect((await readSyncState(connection)).cursor).toBeNull();
});

test("text is stored as typed", async () => {
  const connection = await openConnection();
  const message = buildMessage({
    body: "Señor “O’Neil” 🏗️\n<script>'; DROP TABLE messages; \\ \0",
  });

  await writePatch(connection, { changes: { messages: [message] } });

  expect((await readEntities(connection)).messages).toEqual([message]);
});

test("concurrent transactions run one after the other", async () => {
  const { runTask } = await openUserDatabase(createFakeSqlite(), "user-1");

  await Promise.all(
    OUTBOX.map((item) =>
      runTask((connection) => writePatch(connection, { changes: { outbox: [item] } })),
    ),
  );

  expect((await runTask(readLocalRecords)).outbox).toEqual(OUTBOX);
});
