import { fireEvent, screen } from "@testing-library/react-native";

import { ROUTES } from "../../constants/routes";
import { buildAccount } from "./entities";
import { renderApp } from "./renderApp";

export const THREAD_ROUTE = { route: ROUTES.THREAD, params: { threadId: "thread-1" } };

/** Opens the default thread of an account with rows; options go to renderApp. */
export function renderThread(rows, options) {
  return renderApp({ account: buildAccount(rows), ...THREAD_ROUTE, ...options });
}

export function typeMessage(text) {
  fireEvent.changeText(screen.getByLabelText("Message"), text);
}
