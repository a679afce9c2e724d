import { EMPTY_TABLE, getRow, listRows, patchTable } from "../../../context/store/entityTable";

const FIRST_ROW = { id: "a", parentId: "p1" };
const SECOND_ROW = { id: "b", parentId: "p2" };
const TABLE = patchTable(EMPTY_TABLE, "parentId", [FIRST_ROW, SECOND_ROW]);

test("an update keeps the other groups and the id index", () => {
  const table = patchTable(TABLE, "parentId", [{ ...FIRST_ROW, name: "New" }]);

  expect(getRow(table, "a").name).toBe("New");
  expect(table.rowsByParentId.p2).toBe(TABLE.rowsByParentId.p2);
  expect(table.parentIdsById).toBe(TABLE.parentIdsById);
});

test("a row with a new parent leaves its old group", () => {
  const movedRow = { id: "a", parentId: "p2" };

  const table = patchTable(TABLE, "parentId", [movedRow]);

  expect(table.rowsByParentId).toEqual({ p2: [SECOND_ROW, movedRow] });
});

test("a removal deletes the row and does not mutate the previous table", () => {
  expect(listRows(patchTable(TABLE, "parentId", [], ["a"]))).toEqual([SECOND_ROW]);
  expect(getRow(TABLE, "a")).toBe(FIRST_ROW);
});

test("removing an unknown id returns the same table", () => {
  expect(patchTable(TABLE, "parentId", [], ["unknown"])).toBe(TABLE);
});
