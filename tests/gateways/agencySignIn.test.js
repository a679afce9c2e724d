import { openAuthSessionAsync } from "expo-web-browser";

import { agencySignIn } from "../../gateways/agencySignIn";

jest.mock("expo-linking", () => ({ createURL: (path) => `greentag://${path}` }));
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));

test("open resolves with the decoded parameters of the return URL", async () => {
  const url = "greentag://agency-link?code=a%2Bb&state=s1&agency_name=MARLOW+CO";
  openAuthSessionAsync.mockResolvedValue({ type: "success", url });

  expect(await agencySignIn.open("https://agency.test/authorize")).toEqual({
    code: "a+b",
    state: "s1",
    agency_name: "MARLOW CO",
  });
});

test.each(["cancel", "dismiss"])("open resolves with null on %s", async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await agencySignIn.open("https://agency.test/authorize")).toBeNull();
});
