import { formatThreadTime, getProjectLabel } from "../../utils/threads";
import { buildPermit, buildProject, NOW } from "../support/entities";

test.each([
  ["2026-03-03T08:00:00Z", "12:00 AM"],
  ["2026-03-03T07:59:00Z", "Yesterday"],
  ["2026-02-25T18:00:00Z", "Wed"],
  ["2026-02-24T18:00:00Z", "Feb 24"],
  ["2025-12-30T18:00:00Z", "Dec 30, 2025"],
])("formatThreadTime(%s) in Los Angeles is %s", (instant, expected) => {
  expect(formatThreadTime(instant, "America/Los_Angeles", NOW)).toBe(expected);
});

test("a job without an address is identified by its permit number", () => {
  const projectLabel = getProjectLabel({
    project: buildProject({ address: null }),
    permit: buildPermit(),
  });

  expect(projectLabel).toBe("No address on file · BLD-26-0142");
});
