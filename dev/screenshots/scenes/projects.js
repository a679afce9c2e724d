const { asSam, withExpiredLink, withOffline } = require("./steps");

const FAILED_ADDRESS = "418 Alder St";
const BOOKED_ADDRESS = "2207 Quarry Rd Lot 4";
const HELD_ADDRESS = "1520 N Mesa Blvd";
const UNISSUED_ADDRESS = "877 Bellamy Ave";

const openProject = (address, section = "overview") =>
  asSam((app) => app.openProject(address, `?section=${section}`));

function withLocationPermission(permission, scene) {
  return async (app) => {
    await app.page.evaluate(
      (value) => localStorage.setItem("locationPermission", value),
      permission,
    );
    await scene(app);
  };
}

module.exports = {
  "projects-link-expired-rows": withExpiredLink(
    asSam(async (app) => {
      await app.tap(/^Agency:/);
      await app.tap("City of Riverton", "radio");
    }),
  ),
  "projects-no-match": asSam((app) => app.fill("Search projects", "99 Nowhere", "searchbox")),
  "projects-agency-filter": asSam((app) => app.tap(/^Agency:/)),
  "projects-status-filter": asSam((app) => app.tap(/^Status:/)),
  "projects-filtered": asSam(async (app) => {
    await app.tap(/^Agency:/);
    await app.tap("Marlow County", "radio");
  }),
  "projects-importing": async (app) => {
    await app.overrideEntities({
      agencyLinks: ({ agencyId }) => agencyId === "marlow" && { lastSyncAt: null },
    });
    await app.signInAsSam();
  },
  "projects-notification-prompt": async (app) => {
    await app.page.evaluate(() => {
      window.greentagPreview.services.pushGateway.permission = "undetermined";
    });
    await app.signInAsSam();
  },

  "project-overview": withLocationPermission("granted", async (app) => {
    await openProject(BOOKED_ADDRESS)(app);
    await app.waitForText("min drive");
  }),
  "project-overview-failed": openProject(FAILED_ADDRESS),
  "project-overview-location-denied": withLocationPermission("denied", openProject(BOOKED_ADDRESS)),
  "project-overview-hold": openProject(HELD_ADDRESS),
  "project-overview-no-address": asSam(async (app) => {
    const { projectId } = await app.findEntity("permits", { type: "Site development" });
    await app.openPath(`/projects/${projectId}`);
  }),
  "project-overview-link-expired": withExpiredLink(openProject(FAILED_ADDRESS)),
  "project-overview-offline": withOffline(openProject(BOOKED_ADDRESS)),
  "project-permits": openProject("91 Harbor View Dr", "permits"),
  "project-permits-hold": openProject(HELD_ADDRESS, "permits"),
  "project-inspections": openProject(BOOKED_ADDRESS, "inspections"),
  "project-inspections-empty": openProject(UNISSUED_ADDRESS, "inspections"),
  "project-contacts": openProject(FAILED_ADDRESS, "contacts"),
  "project-contacts-empty": openProject(UNISSUED_ADDRESS, "contacts"),
  "project-contacts-calls-only": openProject("760 Foundry Ave Suite 210", "contacts"),
  "project-messages": openProject(FAILED_ADDRESS, "messages"),
  "project-messages-empty": openProject(BOOKED_ADDRESS, "messages"),
  "project-nickname": async (app) => {
    await openProject(FAILED_ADDRESS)(app);
    await app.tap("Edit nickname");
  },
  "project-missing": asSam((app) => app.openPath("/projects/unknown")),

  permit: asSam((app) => app.openPermit(BOOKED_ADDRESS, "New single-family home")),
  "permit-upcoming": asSam(async (app) => {
    await app.openPermit(BOOKED_ADDRESS, "New single-family home");
    await app.tap(/^Upcoming/, "tab");
  }),
  "permit-failed": asSam((app) => app.openPermit("418 Alder St", "Addition")),
  "permit-hold": asSam((app) => app.openPermit(HELD_ADDRESS)),
  "permit-expiring": asSam((app) => app.openPermit("64 Sagebrush Way")),
  "permit-not-issued": asSam((app) => app.openPermit(UNISSUED_ADDRESS)),
};
