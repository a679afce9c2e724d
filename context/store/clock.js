/** Returns the current time of `services.clock` as an ISO 8601 string. */
export function getIsoNow({ clock }) {
  return new Date(clock.now()).toISOString();
}
