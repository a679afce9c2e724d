/** @returns {Promise<{ lat: number, lng: number }>} */
export function fetchGeocode(sendRequest, address) {
  return sendRequest({ url: "/geocode", params: { address } });
}

/** @returns {Promise<import("./types").RouteInfo>} */
export function fetchRoute(sendRequest, projectId, origin) {
  const params = { projectId, originLat: origin.lat, originLng: origin.lng };
  return sendRequest({ url: "/route", params });
}
