const EARTH_RADIUS_M = 6_371_000;
const METERS_PER_MILE = 1609.344;

function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance in meters between two `{ lat, lng }` points. */
export function getStraightLineDistance(origin, destination) {
  const haversine =
    Math.sin(toRadians(destination.lat - origin.lat) / 2) ** 2 +
    Math.cos(toRadians(origin.lat)) *
      Math.cos(toRadians(destination.lat)) *
      Math.sin(toRadians(destination.lng - origin.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

/** Returns "Under 0.1 mi", "6.2 mi" or "1,204 mi". */
export function formatDistance(distanceM) {
  const miles = distanceM / METERS_PER_MILE;
  if (miles < 0.1) return "Under 0.1 mi";
  return `${miles < 100 ? miles.toFixed(1) : Math.round(miles).toLocaleString("en-US")} mi`;
}

/** Returns "14 min", "2 hr" or "1 hr 5 min". */
export function formatDuration(durationS) {
  const totalMinutes = Math.max(1, Math.round(durationS / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours && `${hours} hr`, minutes && `${minutes} min`].filter(Boolean).join(" ");
}
