import { fireEvent, screen } from "@testing-library/react-native";

import Card from "../../components/ui/Card";
import { ROUTES } from "../../constants/routes";
import { cachePatched } from "../../context/store/actions";
import {
  buildAccount,
  buildAgencyLink,
  buildInspection,
  buildPermit,
  buildProject,
} from "../support/entities";
import { renderApp } from "../support/renderApp";

// Every list row renders one Card, so the calls of the real Card count the rows' renders.
jest.mock("../../components/ui/Card", () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual("../../components/ui/Card").default),
}));

const STREETS = ["Alder", "Birch", "Cedar"];

const buildRequest = (street, type, overrides) =>
  buildInspection({ id: `${street}-${type}`, permitId: street, type, ...overrides });

const ACCOUNT = buildAccount({
  projects: STREETS.map((street) => buildProject({ id: street, address: `1 ${street} St` })),
  permits: STREETS.map((street) => buildPermit({ id: street, projectId: street })),
  inspections: STREETS.flatMap((street) =>
    ["Framing", "Final"].map((type) => buildRequest(street, type)),
  ),
});

/** Returns the spoken labels of the rows that rendered since the last Card.mockClear. */
const listRenderedRows = () =>
  Card.mock.calls
    .map(([{ accessibilityLabel }]) => accessibilityLabel)
    .filter((label) => label?.includes(" St"));

async function openTabs(route) {
  const app = await renderApp({ account: ACCOUNT, route });
  await screen.findAllByText(/1 Cedar St/);
  Card.mockClear();
  return app;
}

test("a changed inspection re-renders only its own row and its project's", async () => {
  const app = await openTabs(ROUTES.INSPECTIONS);
  const inspections = [buildRequest("Birch", "Framing", { window: "pm" })];

  await app.dispatch(cachePatched({ changes: { inspections } }));

  expect(listRenderedRows().sort()).toEqual([
    expect.stringMatching(/^1 Birch St/),
    expect.stringMatching(/^Framing, .*1 Birch St/),
  ]);
});

test("a poll of the agency that finds no change re-renders no row", async () => {
  const app = await openTabs(ROUTES.INSPECTIONS);
  const agencyLinks = [buildAgencyLink({ lastSyncAt: "2026-03-03T18:01:00Z" })];

  await app.dispatch(cachePatched({ changes: { agencyLinks } }));

  expect(listRenderedRows()).toEqual([]);
});

test("a search keystroke does not re-render the rows that still match", async () => {
  await openTabs();

  fireEvent.changeText(screen.getByLabelText("Search projects"), "bir");

  expect(screen.getByText("1 Birch St")).toBeVisible();
  expect(listRenderedRows()).toEqual([]);
});
