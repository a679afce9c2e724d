import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { ProcessGroup } from "../../dev/scripts/stack/ProcessGroup";

const logDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "greentag-processes-"));

afterAll(() => fs.rmSync(logDirectory, { recursive: true }));

test("a restart that overlaps stopAll starts no process", async () => {
  const processes = new ProcessGroup(logDirectory);
  await processes.start("sleeper", { command: "sleep", args: ["30"] });

  const [restart] = await Promise.allSettled([processes.restart("sleeper"), processes.stopAll()]);

  expect(restart.status).toBe("rejected");
  expect(processes.getProcessId("sleeper")).toBeUndefined();
});
