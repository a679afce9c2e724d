const { asSam } = require("./steps");

const ADDRESS = "12850 Northwest Old Mountain Meadows Parkway Extension, Building 14, Suite 2200-B";
const SENTENCE =
  "Provide fire blocking at all concealed vertical and horizontal spaces per section R302.11. ";

const LONG_FIELDS = {
  agencies: ({ name }) => ({ name: `${name} Department of Planning and Development Services` }),
  projects: ({ address }) => address === "418 Alder St" && { address: ADDRESS },
  permits: ({ number, type }) => ({
    number: `${number}-REV02-DEFERRED-SUBMITTAL`,
    type: `${type} with structural alterations, residential`,
  }),
  inspections: ({ type, failedItems }) => ({
    type: `${type}, shear transfer and hold-down hardware`,
    inspectorName: "Maximiliana Featherstonehaugh-Wojciechowski",
    resultComments: failedItems.length > 0 ? SENTENCE.repeat(3) : null,
    failedItems: failedItems.map((item) => `${item}. ${SENTENCE}`),
  }),
  contacts: ({ name }) => ({ name: `${name} Featherstonehaugh-Wojciechowski` }),
  messages: ({ body }) => ({ body: `${body} https://example.com/${"plansheet".repeat(9)}` }),
};

function withLongText(runSteps) {
  return async (app) => {
    await app.overrideEntities(LONG_FIELDS);
    await asSam(runSteps)(app);
  };
}

const openPath = (urlPath) => withLongText((app) => app.openPath(urlPath));
const PERMIT_TYPE = "Addition with structural alterations, residential";

module.exports = {
  "projects-long-text": openPath("/projects"),
  "inspections-long-text": openPath("/inspections"),
  "messages-long-text": openPath("/messages"),
  "today-long-text": openPath("/today"),
  "settings-long-text": openPath("/settings"),
  "project-overview-long-text": withLongText((app) => app.openProject(ADDRESS)),
  "permit-long-text": withLongText((app) => app.openPermit(ADDRESS, PERMIT_TYPE)),
  "request-long-text": withLongText((app) => app.openRequestForm(ADDRESS, PERMIT_TYPE)),
  "inspection-long-text": withLongText((app) => app.openInspection({ result: "partial" })),
  "thread-long-text": withLongText(async (app) => {
    await app.openPath("/messages");
    await app.tap(/^Jo Ortiz/);
  }),
};
