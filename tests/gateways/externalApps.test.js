import { Platform } from "react-native";

import { createExternalApps } from "../../gateways/externalApps";

function createApps(openURL = jest.fn(async () => {})) {
  return { openURL, ...createExternalApps({ openURL }) };
}

test("directions open the platform's maps app with the encoded address", async () => {
  const { directions, openURL } = createApps();

  await directions.open("5 Oak & Elm #2, Riverton");

  const query = "5%20Oak%20%26%20Elm%20%232%2C%20Riverton";
  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${query}&dirflg=d`,
      android: `geo:0,0?q=${query}`,
    }),
  );
});

test.each([
  ["(555) 010-0142", "tel:5550100142"],
  ["+1 555.010.0142", "tel:+15550100142"],
  ["555-010-0142 x12", "tel:5550100142,12"],
  ["555-010-0142 ext. 12", "tel:5550100142,12"],
])("the dialer opens %s as %s", async (phone, expectedUrl) => {
  const { dialer, openURL } = createApps();

  await dialer.call(phone);

  expect(openURL).toHaveBeenCalledWith(expectedUrl);
});

test("a URL that no app handles resolves with false", async () => {
  const { directions } = createApps(jest.fn().mockRejectedValue(new Error("No Activity found")));

  expect(await directions.open("5 Oak St")).toBe(false);
});

test("a rejected call means no dialer on Android, and a cancelled prompt on iOS", async () => {
  const { dialer } = createApps(jest.fn().mockRejectedValue(new Error("Unable to open URL")));

  expect(await dialer.call("555-010-0142")).toBe(Platform.select({ android: false, ios: true }));
});
