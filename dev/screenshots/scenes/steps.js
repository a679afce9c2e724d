/** Returns a scene that signs in as Sam and then runs runSteps. */
function asSam(runSteps) {
  return async (app) => {
    await app.signInAsSam();
    return runSteps(app);
  };
}

/** Returns a scene that runs scene while Riverton's link has the fields of linkChanges. */
function withRivertonLink(linkChanges, scene) {
  return async (app) => {
    await app.overrideEntities({
      agencyLinks: ({ agencyId }) => agencyId === "riverton" && linkChanges,
    });
    return scene(app);
  };
}

const withExpiredLink = (scene) => withRivertonLink({ status: "expired" }, scene);

const withStaleAgency = (scene) =>
  withRivertonLink(
    { syncErrorCode: "agency_unavailable", lastSyncAt: "2027-03-02T12:30:00Z" },
    scene,
  );

/** Returns a scene that runs scene and then loses its connection. */
function withOffline(scene) {
  return async (app) => {
    await scene(app);
    await app.goOffline();
  };
}

/** Returns a scene that runs scene and then scrolls to text. */
function withScrollTo(text, scene) {
  return async (app) => {
    await scene(app);
    return { focusLocator: app.getText(text) };
  };
}

async function waitForOpenDates(app) {
  await app.waitForText("More dates");
  await app.getText("Checking open dates").waitFor({ state: "hidden" });
}

/** Opens a form for Drywall, with the first open day chosen. */
async function fillRequestForm(app, address = "91 Harbor View Dr") {
  await app.openRequestForm(address, "Addition");
  await app.tap("Drywall", "checkbox");
  await app.tap("Wed, Mar 3, Open", "radio");
  await waitForOpenDates(app);
}

const submitRequestForm = (app) => app.tap("Request for Wed, Mar 3");

module.exports = {
  asSam,
  fillRequestForm,
  submitRequestForm,
  waitForOpenDates,
  withExpiredLink,
  withOffline,
  withScrollTo,
  withStaleAgency,
};
