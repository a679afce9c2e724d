import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { ROUTES } from "../../constants/routes";
import { pressButton } from "../support/controls";
import {
  buildAccount,
  buildAgency,
  buildAgencyLink,
  buildContact,
  buildInspection,
  buildMessage,
  buildOwnContact,
  buildPermit,
  buildProject,
  buildThread,
} from "../support/entities";
import { startFakeServer } from "../support/fakeServer";
import { renderApp } from "../support/renderApp";

function renderProject({ section, apiUrl, ...rows } = {}) {
  return renderApp({
    account: buildAccount(rows),
    route: ROUTES.PROJECT_DETAIL,
    params: { projectId: "project-1", section },
    ...(apiUrl && { apiUrl }),
  });
}

const getSelectedTab = () => screen.getByRole("tab", { selected: true });

describe("sections", () => {
  test("swipes move from Overview to Messages in order", async () => {
    await renderProject();
    expect(getSelectedTab()).toHaveTextContent("Overview");

    ["Permits", "Inspections", "Contacts", "Messages"].forEach((label, index) => {
      fireEvent(screen.getByTestId("project-pager"), "pageSelected", {
        nativeEvent: { position: index + 1 },
      });
      expect(getSelectedTab()).toHaveTextContent(label);
    });
  });

  test("a tap on the section bar shows that section", async () => {
    await renderProject();

    fireEvent.press(screen.getByRole("tab", { name: "Inspections" }));

    expect(screen.getByText("No inspections yet")).toBeOnTheScreen();
    expect(screen.queryByText("Next inspection")).toBeNull();
  });

  test("the Messages tab announces the project's unread count", async () => {
    await renderProject({ messages: [buildMessage()] });

    expect(screen.getByRole("tab", { name: "Messages, 1 unread" })).toBeOnTheScreen();
  });
});

describe("overview", () => {
  test("shows the soonest open inspection", async () => {
    await renderProject({
      inspections: [
        buildInspection({ id: "later", type: "Final", preferredDate: "2026-03-20" }),
        buildInspection({ id: "sooner", type: "Framing", preferredDate: "2026-03-05" }),
      ],
    });

    expect(screen.getByRole("button", { name: /^Framing, Requested/ })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Final/ })).toBeNull();
  });

  test("sums progress over the permits and names what is still to book", async () => {
    await renderProject({
      permits: [
        buildPermit({ requiredInspectionTypes: ["Foundation", "Framing", "Insulation", "Final"] }),
        buildPermit({ id: "permit-2", number: "ELE-1", requiredInspectionTypes: ["Service"] }),
      ],
      inspections: [buildInspection({ type: "Foundation", status: "completed", result: "pass" })],
    });

    expect(screen.getByText("1 of 5 passed")).toBeOnTheScreen();
    expect(screen.getByText("Framing, Insulation +2")).toBeOnTheScreen();
    expect(screen.getByText("2 active")).toBeOnTheScreen();
  });

  test("shows a permit's hold and its estimated expiry", async () => {
    const holds = [{ name: "Fees due", message: "Pay $120 first.", isBlocking: true }];
    await renderProject({ permits: [buildPermit({ holds, estimatedExpiryDate: "2026-03-13" })] });

    expect(screen.getByText("Pay $120 first.")).toBeOnTheScreen();
    expect(screen.getByText("Expires in about 10 days (estimate)")).toBeOnTheScreen();
  });

  test("keeps an unresolved failure in view", async () => {
    await renderProject({
      inspections: [buildInspection({ status: "completed", result: "fail" })],
    });

    expect(screen.getByRole("button", { name: /^Framing, Failed/ })).toBeOnTheScreen();
  });
});

describe("permits and inspections", () => {
  test("a permit shows its type and the agency's status, and opens its history", async () => {
    await renderProject({
      section: "permits",
      permits: [buildPermit({ rawStatus: "PERMIT ISSUED" })],
    });

    pressButton(/^Residential Addition, BLD-26-0142, PERMIT ISSUED/);

    expect(await screen.findByRole("heading", { name: "BLD-26-0142" })).toBeOnTheScreen();
  });

  test("inspections are grouped, with cancelled ones still reachable", async () => {
    await renderProject({
      section: "inspections",
      inspections: [
        buildInspection({ id: "cancelled", status: "cancelled" }),
        buildInspection({ id: "passed", status: "completed", result: "pass" }),
        buildInspection({ id: "open" }),
      ],
    });

    const headings = screen.getAllByRole("heading").map(({ props }) => props.children);
    expect(headings).toEqual(["412 Maple Ave", "Upcoming", "Completed", "Cancelled"]);
  });
});

describe("contacts and messages", () => {
  test("a contact opens its thread, and the user is not listed", async () => {
    await renderProject({ section: "contacts" });
    expect(screen.queryByText("Sam Rivera")).toBeNull();

    pressButton(/^Message, Dana Whitfield/);

    expect(await screen.findByText("Inspector · 412 Maple Ave")).toBeOnTheScreen();
    expect(screen.getByText("BLD-26-0142")).toBeOnTheScreen();
  });

  test("an inspector on two permits asks which one the message is about", async () => {
    await renderProject({
      section: "contacts",
      permits: [buildPermit(), buildPermit({ id: "permit-2", number: "ELE-26-7" })],
      threads: [buildThread(), buildThread({ id: "thread-2", permitId: "permit-2" })],
    });

    pressButton(/^Message, Dana Whitfield/);
    pressButton(/^Message Dana Whitfield.*ELE-26-7/);

    expect(await screen.findByText("Inspector · 412 Maple Ave")).toBeOnTheScreen();
    expect(screen.getByText("ELE-26-7")).toBeOnTheScreen();
  });

  test("an inspector at an agency with messaging off offers the agency's phone", async () => {
    const { services } = await renderProject({
      section: "contacts",
      agencies: [buildAgency({ isMessagingEnabled: false })],
      threads: [],
    });

    pressButton(/^Call, Dana Whitfield/);

    expect(services.linking.openURL).toHaveBeenCalledWith("tel:5550100100");
  });

  test("a contractor without the app or a phone is listed without an action", async () => {
    const contractor = buildContact({ id: "contact-2", role: "contractor", name: "Lou Park" });
    await renderProject({ section: "contacts", contacts: [buildOwnContact(), contractor] });

    expect(screen.getByText(/Not on Greentag/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Lou Park/ })).toBeNull();
  });

  test("a project without other people explains its empty Contacts", async () => {
    await renderProject({ section: "contacts", contacts: [buildOwnContact()], threads: [] });

    expect(screen.getByText("No contacts yet")).toBeOnTheScreen();
  });

  test("the Messages section lists only this project's threads", async () => {
    await renderProject({
      section: "messages",
      projects: [buildProject(), buildProject({ id: "project-2" })],
      threads: [buildThread(), buildThread({ id: "thread-2", projectId: "project-2" })],
      messages: [
        buildMessage({ body: "On this job" }),
        buildMessage({ id: "message-2", threadId: "thread-2", body: "On another job" }),
      ],
    });

    expect(screen.getByText("On this job")).toBeOnTheScreen();
    expect(screen.queryByText("On another job")).toBeNull();
  });
});

describe("main action", () => {
  test("Request inspection opens the form", async () => {
    await renderProject();

    pressButton("Request inspection");

    expect(await screen.findByText("Inspection type")).toBeOnTheScreen();
  });

  test("Request inspection is disabled, with the reason, when no permit is bookable", async () => {
    await renderProject({ permits: [buildPermit({ status: "finaled" })] });

    expect(screen.getByRole("button", { name: "Request inspection" })).toBeDisabled();
    expect(screen.getByText("Inspections need an issued or active permit.")).toBeOnTheScreen();
  });

  test("an expired link offers Re-link agency, which opens the agency's sign-in", async () => {
    const authorizationUrl = "https://agency.test/authorize";
    const { apiUrl } = await startFakeServer({
      "POST /agency-links/authorizations": () => ({ status: 201, body: { authorizationUrl } }),
    });
    const agencyLinks = [buildAgencyLink({ status: "expired" })];
    const { services } = await renderProject({ apiUrl, agencyLinks });
    expect(screen.queryByRole("button", { name: "Request inspection" })).toBeNull();

    pressButton("Re-link agency");

    await waitFor(() => expect(services.agencySignIn.open).toHaveBeenCalledWith(authorizationUrl));
  });
});

describe("states", () => {
  test("offline, the cached project shows under the banner", async () => {
    await renderProject();

    expect(screen.getByText("Offline")).toBeOnTheScreen();
    expect(screen.getByText("City of Alder · Open")).toBeOnTheScreen();
  });

  test("an agency that is not responding is named, and booking stays available", async () => {
    await renderProject({
      agencyLinks: [buildAgencyLink({ syncErrorCode: "agency_unavailable" })],
    });

    expect(screen.getByText(/City of Alder isn’t responding/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Request inspection" })).toBeEnabled();
  });

  test("a project that is no longer on the account says so", async () => {
    await renderProject({ projects: [] });

    expect(screen.getByText(/isn’t available/)).toBeOnTheScreen();
  });
});
