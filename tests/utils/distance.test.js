import { formatDistance, formatDuration, getStraightLineDistance } from "../../utils/distance";

test("one degree of longitude at 60 degrees north is half of one at the equator", () => {
  expect(getStraightLineDistance({ lat: 0, lng: 0 }, { lat: 0, lng: 1 })).toBeCloseTo(111_195, -1);
  expect(getStraightLineDistance({ lat: 60, lng: 0 }, { lat: 60, lng: 1 })).toBeCloseTo(55_597, -1);
});

test.each([
  [40, "Under 0.1 mi"],
  [9978, "6.2 mi"],
  [1_937_650, "1,204 mi"],
])("formatDistance(%d) is %s", (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

test.each([
  [5, "1 min"],
  [3590, "1 hr"],
  [3900, "1 hr 5 min"],
])("formatDuration(%d) is %s", (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});
