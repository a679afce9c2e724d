const {
  asSam,
  fillRequestForm,
  submitRequestForm,
  withExpiredLink,
  withScrollTo,
} = require("./steps");

const openInspection = (fields) => asSam((app) => app.openInspection(fields));
const openScheduled = openInspection({ type: "Insulation", status: "scheduled" });

/** Returns a scene of a new contractor's only inspection, which spec describes. */
function openOwnInspection(spec) {
  return async (app) => {
    const inspections = [{ type: "Framing", window: "am", ...spec }];
    await app.signInAsNewContractor({
      records: [{ agencyId: "riverton", address: "52 Linden Ave", inspections }],
    });
    await app.openInspection({ type: "Framing" });
  };
}

async function submitOffline(app) {
  await fillRequestForm(app);
  await app.goOffline();
  await submitRequestForm(app);
  await app.waitForText("Saved on this phone. It");
}

async function submitAndGetRefused(app) {
  const address = "16 Birchwood Ter";
  const { email } = await app.signInAsNewContractor({
    records: [{ agencyId: "riverton", address }],
  });
  const reason = "Fees owed: pay the $185 plan revision fee before booking.";
  await app.stack.control.refuseNextWrite(reason, { login: email });
  await fillRequestForm(app, address);
  await submitRequestForm(app);
  await app.waitForText(reason);
}

module.exports = {
  "inspections-completed": asSam(async (app) => {
    await app.openPath("/inspections");
    await app.tap(/^Completed/, "radio");
  }),
  "inspections-date-filter": asSam(async (app) => {
    await app.openPath("/inspections");
    await app.tap(/^Date:/);
    await app.tap(/Mar 9$/);
    await app.tap(/Mar 12$/);
  }),
  "inspections-no-match": asSam(async (app) => {
    await app.openPath("/inspections");
    await app.tap(/^Date:/);
    await app.tap(/Mar 28$/);
    await app.tap(/^Show/);
  }),
  "inspections-unsent": asSam(async (app) => {
    await submitOffline(app);
    await app.openPath("/inspections");
  }),
  "inspections-refused": async (app) => {
    await submitAndGetRefused(app);
    await app.openPath("/inspections");
  },

  "inspection-requested": openInspection({ type: "Shear wall" }),
  "inspection-scheduled": openScheduled,
  "inspection-scheduled-details": withScrollTo("Open project", openScheduled),
  "inspection-past-cutoff": openInspection({ type: "Rough plumbing", status: "scheduled" }),
  "inspection-in-progress": openOwnInspection({ state: "in_progress", dayOffset: 0 }),
  "inspection-overdue": openOwnInspection({ state: "scheduled", dayOffset: -2 }),
  "inspection-cancelled": openOwnInspection({
    state: "cancelled",
    dayOffset: 1,
    comment: "The inspector is out. Please book another day.",
  }),
  "inspection-passed": openInspection({ type: "Building final", result: "pass" }),
  "inspection-partial": openInspection({ result: "partial" }),
  "inspection-failed": asSam(async (app) => {
    await app.openInspection({ type: "Framing", result: "fail" });
    await app.tap("Joist hangers missing at stair", "checkbox");
  }),
  "inspection-unsent": asSam(submitOffline),
  "inspection-refused": submitAndGetRefused,
  "inspection-link-expired": withExpiredLink(openScheduled),
  "inspection-cancel-offline": async (app) => {
    await openScheduled(app);
    await app.goOffline();
    await app.tap("Cancel inspection");
  },
  "request-refused": async (app) => {
    await submitAndGetRefused(app);
    await app.tap("Edit request");
  },
};
