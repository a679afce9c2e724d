import { act, fireEvent, screen } from "@testing-library/react-native";

import { ROUTES } from "../../constants/routes";
import { selectUnreadCount } from "../../context/store/selectors/messages";
import { press } from "../support/controls";
import {
  buildAccount,
  buildAgency,
  buildAgencyLink,
  buildContact,
  buildMessage,
  buildOwnContact,
  buildThread,
} from "../support/entities";
import { createErrorResponse, startFakeServer } from "../support/fakeServer";
import { renderApp } from "../support/renderApp";
import { renderThread, THREAD_ROUTE, typeMessage } from "../support/renderThread";

const SEND_ROUTE = "POST /threads/thread-1/messages";

const buildOwnMessage = (fields) => buildMessage({ senderId: "contact-own", ...fields });
const acceptMessage = ({ body }) => ({
  status: 201,
  body: buildOwnMessage({ id: body.id, body: body.body }),
});

describe("history", () => {
  test("days and times are in the agency's time zone", async () => {
    await renderThread({
      messages: [
        buildMessage({ id: "friday", sentAt: "2026-02-28T07:30:00Z" }),
        buildMessage({ id: "monday", sentAt: "2026-03-03T07:59:00Z" }),
        buildMessage({ id: "tuesday", sentAt: "2026-03-03T08:00:00Z" }),
        buildMessage({ id: "tuesday-2", sentAt: "2026-03-03T09:00:00Z" }),
      ],
    });

    const headings = screen.getAllByRole("heading").map(({ props }) => props.children);
    expect(headings).toEqual(["Dana Whitfield", "Today", "Yesterday", "Friday, Feb 27"]);
    expect(screen.getByText("11:30 PM")).toBeOnTheScreen();
  });

  test("an own message is Read once the recipient has read it", async () => {
    await renderThread({ messages: [buildOwnMessage({ readBy: ["contact-1"] })] });

    expect(screen.getByText("9:00 AM · Read")).toBeOnTheScreen();
  });

  test("older messages are added a page at a time", async () => {
    const messages = Array.from({ length: 100 }, (_, index) => buildMessage({ id: `m${index}` }));
    await renderThread({ messages });
    const list = screen.getByTestId("message-list");
    expect(list.props.data).toHaveLength(40);

    fireEvent(list, "endReached");

    expect(list.props.data).toHaveLength(80);
  });

  test("messages stay unread while the app is in the background", async () => {
    const app = await renderApp({ account: buildAccount({ messages: [buildMessage()] }) });
    await act(async () => app.services.appState.setActive(false));

    await app.navigate(THREAD_ROUTE.route, THREAD_ROUTE.params);
    expect(app.select(selectUnreadCount)).toBe(1);

    await act(async () => app.services.appState.setActive(true));
    expect(app.select(selectUnreadCount)).toBe(0);
  });
});

describe("sending", () => {
  test("a message written offline is sending, and sent after reconnecting", async () => {
    const { apiUrl } = await startFakeServer({ [SEND_ROUTE]: acceptMessage });
    const { services } = await renderThread({}, { apiUrl, isOnline: false });

    typeMessage("Café’s <script> 👷\nsecond line");
    await press("button", "Send");
    expect(await screen.findByText(/Sending…$/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("");

    await act(async () => services.connectivity.setOnline(true));
    expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
    expect(screen.getByText("Café’s <script> 👷\nsecond line")).toBeOnTheScreen();
  });

  test("a double tap on Send queues one message", async () => {
    await renderThread();
    typeMessage("Ready");
    const button = screen.getByRole("button", { name: "Send" });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(screen.getAllByText(/Sending…$/)).toHaveLength(1);
  });

  test("Retry sends a failed message again", async () => {
    const { apiUrl } = await startFakeServer({ [SEND_ROUTE]: acceptMessage });
    const failedMessage = buildOwnMessage({ state: "failed", failureReason: "Record is locked." });
    await renderThread({ messages: [failedMessage] }, { apiUrl });
    expect(screen.getByText("Record is locked.")).toBeOnTheScreen();

    await press("button", "Retry");

    expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
  });

  test("a refused message gives the reason and can be deleted", async () => {
    const { apiUrl } = await startFakeServer({
      [SEND_ROUTE]: () => createErrorResponse(409, "messaging_disabled"),
    });
    await renderThread({}, { apiUrl });
    typeMessage("Ready");
    await press("button", "Send");
    await screen.findByText(/doesn’t take messages in the app/);

    await press("button", "Delete unsent message");

    expect(await screen.findByText("No messages yet")).toBeOnTheScreen();
  });

  test.each([
    ["only spaces", "  \n ", true],
    ["2,000 emoji", "👷".repeat(2000), false],
    ["2,001 characters", "a".repeat(2001), true],
  ])("Send with %s", async (description, text, isDisabled) => {
    await renderThread();

    typeMessage(text);

    expect(screen.getByRole("button", { name: "Send", disabled: isDisabled })).toBeOnTheScreen();
  });

  test("text over the limit is kept, with a counter and an error", async () => {
    await renderThread();

    typeMessage("a".repeat(2001));

    expect(screen.getByText("2001 / 2000")).toBeOnTheScreen();
    expect(screen.getByText("Messages can have up to 2,000 characters.")).toBeOnTheScreen();
  });
});

describe("drafts", () => {
  test("typed text survives leaving the thread and a restart", async () => {
    const app = await renderThread();
    typeMessage("Half a thought");
    await press("button", "Back");

    await app.restart(THREAD_ROUTE);

    expect(screen.getByLabelText("Message")).toHaveDisplayValue("Half a thought");
  });

  test("a draft that cannot be saved stays in the box, with an error", async () => {
    const { services } = await renderThread();
    await services.sqlite.closeConnections();

    typeMessage("Half a thought");

    expect(await screen.findByRole("alert")).toHaveTextContent(/couldn’t be saved/);
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("Half a thought");
  });

  test("a draft stays with its own thread", async () => {
    const app = await renderThread({ threads: [buildThread(), buildThread({ id: "thread-2" })] });
    typeMessage("For the first thread");

    await app.navigate(ROUTES.THREAD, { threadId: "thread-2" });

    expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
  });
});

describe("recipient", () => {
  const contractorRows = {
    contacts: [buildOwnContact(), buildContact({ role: "contractor", userId: "user-2" })],
    threads: [buildThread({ permitId: null })],
  };
  const agencyLinks = [buildAgencyLink({ status: "expired" })];

  test("an inspector thread says that it goes on the permit record", async () => {
    await renderThread();

    expect(screen.getByText("Messages here go on the permit record.")).toBeOnTheScreen();
  });

  test("a contractor thread has no record notice", async () => {
    await renderThread(contractorRows);

    expect(screen.queryByText(/permit record/)).toBeNull();
    expect(screen.getByLabelText("Message")).toBeOnTheScreen();
  });

  test("the call button dials the agency for an inspector without a phone", async () => {
    const { services } = await renderThread();

    await press("button", "Call City of Alder");

    expect(services.linking.openURL).toHaveBeenCalledWith("tel:5550100100");
  });

  test("with messaging off, the agency's phone replaces the compose box", async () => {
    await renderThread({ agencies: [buildAgency({ isMessagingEnabled: false })] });

    expect(screen.getByRole("button", { name: "Call 555-010-0100" })).toBeOnTheScreen();
    expect(screen.queryByLabelText("Message")).toBeNull();
  });

  test.each([
    ["an inspector", {}],
    ["a contractor", contractorRows],
  ])("with an expired link, Re-link replaces the compose box of %s", async (name, rows) => {
    await renderThread({ ...rows, agencyLinks });

    expect(screen.getByRole("button", { name: "Re-link agency" })).toBeOnTheScreen();
    expect(screen.queryByLabelText("Message")).toBeNull();
  });

  test("a thread that is no longer on the account says so", async () => {
    await renderThread({ threads: [] });

    expect(screen.getByText(/isn’t available/)).toBeOnTheScreen();
  });
});
