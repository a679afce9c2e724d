// The preview in Chromium as a 390x844 touch phone, on a stack of its own. The last screen of each
// test is saved beside that stack's logs.
const path = require("node:path");
const { VIEWPORTS, launchBrowser, openPreview, swipeScreen } = require("../../dev/scripts/browser");
const { startStack } = require("../../dev/scripts/stack/startStack");
const { waitUntil } = require("../../dev/scripts/waitUntil");
const { SERVER_SETTINGS, START_TIME } = require("../support/stack/settings");

const STEP_TIMEOUT_MS = 30_000;

// The first page load waits for Metro to bundle the app.
jest.setTimeout(420_000);

let stack;
let browser;
let page;
let errorMessages;

beforeAll(async () => {
  // Metro then watches no files, so an edit during the run cannot reload the page.
  process.env.CI = "1";
  const options = { startTime: START_TIME, settings: SERVER_SETTINGS, metroTargets: ["preview"] };
  stack = await startStack(options);
  browser = await launchBrowser();
});

afterEach(async () => {
  const fileName = `${expect.getState().currentTestName.replace(/\W+/g, "-")}.png`;
  await page?.screenshot({ path: path.join(stack.processes.logDirectory, fileName) });
  await page?.context().close();
});

afterAll(async () => {
  await browser?.close();
  await stack?.stop();
});

async function openApp(email) {
  errorMessages = [];
  page = await openPreview(browser, {
    previewUrl: stack.previewUrl,
    email,
    query: { now: new Date(stack.clock.now()).toISOString() },
    onError: (message) => errorMessages.push(message),
  });
  page.context().setDefaultTimeout(STEP_TIMEOUT_MS);
}

const getControl = (role, name) => page.getByRole(role, { name, exact: true });
const getProjectRow = ({ address }) => getControl("button", new RegExp(`^${address},`));

async function signUp({ login, name }) {
  await getControl("button", "Sign in").tap();
  await getControl("textbox", "Email").fill(login);
  const code = await stack.inbox.receiveSignInCode(login, () =>
    getControl("button", "Send code").tap(),
  );
  await getControl("textbox", "Code").fill(code);
  await getControl("button", "Continue").tap();
  await getControl("textbox", "Your name").fill(name);
  await getControl("button", "Create account").tap();
}

async function linkAgency(agencyName, { login, password }) {
  const [popup] = await Promise.all([
    page.waitForEvent("popup"),
    getControl("button", new RegExp(`^Link ${agencyName}`)).tap(),
  ]);
  await popup.getByLabel("Email").fill(login);
  await popup.getByLabel("Password").fill(password);
  await popup.getByRole("button", { name: "Sign in and allow" }).click({ noWaitAfter: true });
  await getControl("button", `Unlink ${agencyName}`).waitFor();
}

/** Resolves once the pager has come to rest offset pixels from its first page. */
function waitForPagerOffset(offset) {
  const scrollView = page.getByTestId("project-pager").locator("> div");
  return waitUntil(async () => (await scrollView.evaluate((node) => node.scrollLeft)) === offset, {
    description: `the pager to scroll to offset=${offset}`,
  });
}

test("a new user links two agencies, sees both in one list and books for staff to see", async () => {
  const account = await stack.control.createAccount({
    records: [
      { agencyId: "riverton", address: "71 Alder Ct" },
      { agencyId: "marlow", address: "905 Juniper Way" },
    ],
  });
  const [rivertonRecord, marlowRecord] = account.records;
  await openApp();

  await signUp(account);
  await page.getByText("No agencies linked yet").waitFor();
  await linkAgency("City of Riverton", account);
  await linkAgency("Marlow County", account);
  await getControl("button", "Go to Projects").tap();

  expect(await getProjectRow(rivertonRecord).innerText()).toContain("City of Riverton");
  expect(await getProjectRow(marlowRecord).innerText()).toContain("Marlow County");

  await getProjectRow(marlowRecord).tap();
  await getControl("button", "Request inspection").tap();
  await getControl("checkbox", "Framing").tap();
  await getControl("radio", "Wed, Mar 3, Open").tap();
  await getControl("textbox", "Contact phone").fill("(555) 010-0142");
  await getControl("button", "Request for Wed, Mar 3").tap();
  await getControl("heading", "Requested").waitFor();

  const staffPage = await page.context().newPage();
  await staffPage.goto(`${stack.fakesUrl}/staff`);
  const staffRow = staffPage.locator("summary", { hasText: marlowRecord.address });
  expect(await staffRow.innerText()).toMatch(/Framing\s+Wed, Mar 03/);
  expect(await staffRow.innerText()).toContain(`Requested by ${account.login}`);
  // Chromium logs every 4xx response, and a new user's first one asks for their name.
  expect(errorMessages).toEqual([expect.stringMatching(/status of 422 .*\/auth\/session/)]);
});

test("check 8: four touch swipes move from Overview to Messages in order", async () => {
  const { email, account } = await stack.createContractor({
    records: [{ agencyId: "riverton", address: "48 Cedar Ln" }],
  });
  const [record] = account.records;
  const { width, height } = VIEWPORTS.regular;
  const sections = [
    ["Overview", "Directions"],
    ["Permits", record.number],
    ["Inspections", "No inspections yet"],
    ["Contacts", "No contacts yet"],
    ["Messages", "No messages on this job"],
  ];
  await openApp(email);
  await getProjectRow(record).tap();

  for (const [index, [name, content]] of sections.entries()) {
    if (index > 0) {
      await swipeScreen(page, { x: width - 40, y: height / 2 }, { x: 40, y: height / 2 });
    }

    await page.getByRole("tab", { name, selected: true }).waitFor();
    await waitForPagerOffset(index * width);
    const box = await page.getByTestId("project-pager").getByText(content).first().boundingBox();
    expect(box.x).toBeGreaterThanOrEqual(0);
    expect(box.x + box.width).toBeLessThanOrEqual(width);
  }
  expect(errorMessages).toEqual([]);
});
