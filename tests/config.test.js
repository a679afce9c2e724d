import { readConfig } from "../config";

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

test("the API URL loses surrounding spaces and its trailing slash", () => {
  process.env.EXPO_PUBLIC_API_URL = " https://api.example.com/ ";

  expect(readConfig()).toEqual({ apiUrl: "https://api.example.com" });
});

test.each(["", "api.example.com"])("the API URL %j is refused by name", (apiUrl) => {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;

  expect(readConfig).toThrow("EXPO_PUBLIC_API_URL");
});
