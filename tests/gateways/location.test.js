import * as Location from "expo-location";

import { location } from "../../gateways/location";

jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => null),
}));

test("getPosition takes a new fix when there is no recent one", async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 1, longitude: 2 } });

  expect(await location.getPosition()).toEqual({ lat: 1, lng: 2 });
});

test("getPosition resolves with null while location services are off", async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error("Location services are disabled"));

  expect(await location.getPosition()).toBeNull();
});
