const {
  asSam,
  fillRequestForm,
  waitForOpenDates,
  withExpiredLink,
  withOffline,
  withScrollTo,
} = require("./steps");

const ADDRESS = "91 Harbor View Dr";

/** Returns a scene that fills the form and then runs runSteps. */
function withFilledForm(runSteps) {
  return asSam(async (app) => {
    await fillRequestForm(app);
    await runSteps(app);
    await waitForOpenDates(app);
  });
}

function openReschedule(type, waitUntilReady) {
  return asSam(async (app) => {
    await app.openInspection({ type, status: "scheduled" }, "/reschedule");
    await waitUntilReady(app);
  });
}

module.exports = {
  request: asSam(fillRequestForm),
  "request-blank": asSam((app) => app.openRequestForm(ADDRESS, "Addition")),
  "request-permit-choice": asSam((app) => app.openProject(ADDRESS, "/request")),
  "request-permit-sheet": withFilledForm((app) => app.tap(/^Permit:/)),
  "request-month": withFilledForm((app) => app.tap("More dates")),
  "request-weekend": withFilledForm((app) => app.tap(/^Sat, Mar 6/, "radio")),
  "request-duplicate": withFilledForm((app) => app.tap("Insulation", "checkbox")),
  "request-invalid-fields": withScrollTo(
    "Notes",
    withFilledForm(async (app) => {
      await app.fill("On-site contact", "");
      await app.fill("Contact phone", "555");
      await app.fill("Notes", "The lockbox is on the side gate. ".repeat(16));
    }),
  ),
  "request-hold": asSam((app) => app.openRequestForm("1520 N Mesa Blvd")),
  "request-offline": withOffline(asSam(fillRequestForm)),
  "request-link-expired": withExpiredLink(asSam((app) => app.openRequestForm(ADDRESS, "Addition"))),
  "request-reinspection": asSam(async (app) => {
    await app.openInspection({ type: "Framing", result: "fail" });
    await app.tap("Request re-inspection");
  }),

  reschedule: openReschedule("Insulation", waitForOpenDates),
  "reschedule-past-cutoff": openReschedule("Rough plumbing", (app) =>
    app.waitForText("Rescheduling closed"),
  ),
};
