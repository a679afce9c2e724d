import { formatAge, formatLastSynced, formatUnsentCounts } from "../../utils/syncLabels";

const NOW = Date.parse("2026-03-03T18:00:00Z");

test.each([
  ["2026-03-03T17:40:00Z", "Last synced 9:40 AM"],
  ["2026-03-03T07:00:00Z", "Last synced yesterday, 11:00 PM"],
  ["2026-02-27T17:40:00Z", "Last synced Fri, Feb 27, 9:40 AM"],
])("a sync at %s reads %p", (lastSyncedAt, expected) => {
  expect(formatLastSynced(lastSyncedAt, NOW, "America/Los_Angeles")).toBe(expected);
});

test("an instant ahead of the phone's clock is just now", () => {
  expect(formatAge("2026-03-03T18:02:00Z", NOW)).toBe("just now");
});

test.each([
  [{ requestCount: 1 }, "1 request"],
  [{ requestCount: 2, messageCount: 1 }, "2 requests and 1 message"],
  [{ requestCount: 1, messageCount: 3, editCount: 1 }, "1 request, 3 messages and 1 change"],
])("the unsent counts %j read %p", (counts, expected) => {
  expect(formatUnsentCounts(counts)).toBe(expected);
});
