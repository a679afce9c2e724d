const RUNS_BY_NAME = {
  ...require("./listStates"),
  ...require("./projects"),
  ...require("./inspections"),
  ...require("./requests"),
  ...require("./messages"),
  ...require("./longText"),
  ...require("./account"),
  // Last, because its import occupies the worker.
  ...require("./largeAccount"),
};

const LARGE_TEXT_NAMES = [
  "sign-in",
  "sign-in-code",
  "link-agencies",
  "settings",
  "projects",
  "projects-link-expired",
  "today",
  "project-overview",
  "project-permits",
  "project-contacts",
  "permit",
  "inspections",
  "inspection-failed",
  "inspection-scheduled",
  "request",
  "request-month",
  "reschedule",
  "messages",
  "thread-inspector",
];

const SCENES = [
  ...LARGE_TEXT_NAMES.map((name) => ({
    name: `${name}-text-200`,
    run: RUNS_BY_NAME[name],
    fontScale: 2,
  })),
  ...Object.entries(RUNS_BY_NAME).map(([name, run]) => ({ name, run, fontScale: 1 })),
];

module.exports = { SCENES };
