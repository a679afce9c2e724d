import * as Calendar from "expo-calendar/legacy";
import { Platform } from "react-native";

import { calendar } from "../../gateways/calendar";

jest.mock("expo-calendar/legacy", () => ({
  createEventInCalendarAsync: jest.fn(async () => ({ action: "saved" })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const EVENT = { title: "Framing", startAt: 1000, endAt: 2000, timeZone: "America/Denver" };

function setSystemVersion(version) {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
}

test("a current system opens the event form without a permission", async () => {
  setSystemVersion("18.1");

  expect(await calendar.addEvent(EVENT)).toBe("saved");
  expect(Calendar.createEventInCalendarAsync).toHaveBeenCalledWith({
    title: "Framing",
    startDate: new Date(1000),
    endDate: new Date(2000),
    timeZone: "America/Denver",
  });
});

test("only iOS 16 depends on the calendar permission", async () => {
  setSystemVersion("16.4");

  expect(await calendar.addEvent(EVENT)).toBe(Platform.select({ ios: "denied", android: "saved" }));
});
