import { act, fireEvent, screen } from "@testing-library/react-native";

import { cachePatched } from "../../context/store/actions";
import * as projectLabels from "../../utils/projectLabels";
import { press } from "../support/controls";
import {
  buildAccount,
  buildAgency,
  buildAgencyLink,
  buildInspection,
  buildPermit,
  buildProject,
} from "../support/entities";
import { buildCompleted, buildFailed, buildScheduled } from "../support/inspectionBuilders";
import { renderApp } from "../support/renderApp";

const getRows = () => screen.queryAllByRole("button", { name: /\d permits?/ });
const getRow = () => screen.getByRole("button", { name: /\d permits?/ });
const searchProjects = (text) =>
  fireEvent.changeText(screen.getByLabelText("Search projects"), text);

function chooseFilter(title, option) {
  fireEvent.press(screen.getByRole("button", { name: new RegExp(`^${title}:`) }));
  fireEvent.press(screen.getByRole("radio", { name: option }));
}

/** Builds an account with one project and permit for each `{ number, ...projectFields }`. */
function buildProjectRows(projectSpecs, overrides) {
  return buildAccount({
    projects: projectSpecs.map(({ number, ...fields }, index) =>
      buildProject({ id: `project-${index + 1}`, address: `${index + 1} Oak St`, ...fields }),
    ),
    permits: projectSpecs.map(({ number }, index) =>
      buildPermit({
        id: `permit-${index + 1}`,
        projectId: `project-${index + 1}`,
        number: number ?? `BLD-${index + 1}`,
      }),
    ),
    ...overrides,
  });
}

describe("a row", () => {
  const renderInspections = (inspections) => renderApp({ account: buildAccount({ inspections }) });

  test("shows address, last result, agency, permit count and next inspection", async () => {
    await renderInspections([
      buildCompleted({ id: "passed", type: "Foundation" }),
      buildScheduled(),
    ]);

    expect(getRow()).toHaveAccessibleName(
      "412 Maple Ave, Passed, City of Alder · 1 permit, Fri, Mar 6, Framing",
    );
  });

  test("shows the last result, and names a failure even after another type passes", async () => {
    const laterPass = { id: "later", type: "Foundation", completedAt: "2026-03-03T17:00:00Z" };
    await renderInspections([buildFailed(), buildCompleted(laterPass)]);

    expect(getRow()).toHaveTextContent(/Framing failed.*Last result.*Passed/);
  });

  test("drops a failure once that type passes", async () => {
    const laterPass = { id: "later", completedAt: "2026-03-03T17:00:00Z" };
    await renderInspections([buildFailed(), buildCompleted(laterPass)]);

    expect(getRow()).toHaveAccessibleName(/Passed.*Nothing booked/);
  });

  test("does not show an unsent request as booked", async () => {
    await renderInspections([buildInspection({ syncState: "pending" })]);

    expect(getRow()).toHaveTextContent(/Thu, Mar 5 · Framing, not sent yet/);
  });

  test("opens its project", async () => {
    await renderInspections([]);

    fireEvent.press(getRow());

    expect(await screen.findByRole("heading", { name: "412 Maple Ave" })).toBeOnTheScreen();
  });

  test("field case 6: identifies its job among 60 projects with six on one street", async () => {
    const sameStreetProjects = [
      ...[1, 2, 3, 4].map((lot) => ({ address: `2207 Quarry Rd, Lot ${lot}` })),
      { address: "2207 Quarry Rd, Lot 5", nickname: "Model home" },
      { address: "2211 Quarry Rd" },
    ];
    await renderApp({ account: buildProjectRows([...Array(54).fill({}), ...sameStreetProjects]) });

    searchProjects("quarry");

    expect(getRows()).toHaveLength(6);
    sameStreetProjects.forEach(({ address }) =>
      expect(screen.getByText(address)).toBeOnTheScreen(),
    );
  });

  test("without an address is identified by its permit number", async () => {
    await renderApp({ account: buildProjectRows([{ address: null, number: "7116062-CN" }]) });

    expect(getRow()).toHaveAccessibleName(/^No address on file, 7116062-CN/);
  });
});

describe("search and filters", () => {
  const account = buildProjectRows(
    [
      { number: "13020-10000-00260" },
      { number: "2026-123876 PP", nickname: "Café remodel" },
      { number: "7116062-CN", agencyId: "agency-2", status: "finaled" },
    ],
    {
      agencies: [buildAgency(), buildAgency({ id: "agency-2", name: "Marlow County" })],
      agencyLinks: [buildAgencyLink(), buildAgencyLink({ id: "link-2", agencyId: "agency-2" })],
    },
  );

  test.each([
    ["13020 10000 00260", "1 Oak St"],
    ["2026123876-pp", "2 Oak St"],
    [" 7116062cn ", "3 Oak St"],
    ["3 OAK", "3 Oak St"],
    ["remodel cafe", "2 Oak St"],
  ])("%p finds %s", async (searchText, address) => {
    await renderApp({ account });

    searchProjects(searchText);

    expect(getRow()).toHaveTextContent(address, { exact: false });
  });

  test.each([
    ["Agency", "Marlow County"],
    ["Status", "Finaled"],
  ])("the %s filter narrows the list", async (title, option) => {
    await renderApp({ account });
    expect(getRows()).toHaveLength(3);

    chooseFilter(title, option);

    expect(getRow()).toHaveTextContent(/3 Oak St/);
  });

  test("no match offers to show all projects", async () => {
    await renderApp({ account });
    chooseFilter("Status", "Closed");
    searchProjects("oak");

    await press("button", "Show all projects");

    expect(getRows()).toHaveLength(3);
  });
});

describe("a long list", () => {
  afterEach(() => jest.restoreAllMocks());

  test("puts a failure first, then bookings", async () => {
    const inspections = [
      buildScheduled({ id: "booked", permitId: "permit-2" }),
      buildFailed({ permitId: "permit-3" }),
    ];
    await renderApp({ account: buildProjectRows([{}, {}, {}], { inspections }) });

    const titles = screen.getAllByText(/Oak St$/).map(({ props }) => props.children);

    expect(titles).toEqual(["3 Oak St", "2 Oak St", "1 Oak St"]);
  });

  test("mounts only the first of 500 rows", async () => {
    await renderApp({ account: buildProjectRows(Array(500).fill({})) });

    expect(getRows().length).toBeLessThan(50);
  });

  test("re-renders only the row that changed", async () => {
    const { store } = await renderApp({ account: buildProjectRows([{}, {}, {}]) });
    // A row calls this once per render.
    const renderSpy = jest.spyOn(projectLabels, "getNextVisitLabels");
    const changes = {
      inspections: [buildScheduled({ permitId: "permit-2" })],
      agencyLinks: [buildAgencyLink({ lastSyncAt: "2026-03-03T18:01:00Z" })],
    };

    await act(async () => store.dispatch(cachePatched({ changes, removals: {} })));

    expect(renderSpy.mock.calls.map(([summary]) => summary.title)).toEqual(["2 Oak St"]);
  });
});
