import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { useServices } from "../context/ServicesContext";
import { ignoreError } from "../context/store/promises";
import { selectProjectCoordinates, selectRouteInfo } from "../context/store/selectors/projects";
import { selectIsOnline } from "../context/store/selectors/session";
import { geocodeProject, loadRoute } from "../context/store/thunks/projects";
import { MINUTE_MS, toTimestamp } from "../utils/dates";
import { formatDistance, formatDuration, getStraightLineDistance } from "../utils/distance";
import { useIsAppActive } from "./useIsAppActive";
import { useNow } from "./useNow";

const MAX_CACHED_ROUTE_AGE_MS = 15 * MINUTE_MS;

/** Returns the project's coordinates, and has the server geocode its address if it has none. */
function useProjectCoordinates({ id, address }, isOnline) {
  const dispatch = useDispatch();
  const coordinates = useSelector((state) => selectProjectCoordinates(state, id));
  const needsGeocoding = !coordinates && Boolean(address) && isOnline;

  useEffect(() => {
    // An address that cannot be geocoded is shown without a map, and Directions still works.
    if (needsGeocoding) dispatch(geocodeProject(id)).catch(ignoreError);
  }, [dispatch, id, needsGeocoding]);

  return coordinates;
}

/** Returns the permission and the device's position, read again on each return to the foreground. */
function useDevicePosition() {
  const { location } = useServices();
  const isAppActive = useIsAppActive();
  const [permission, setPermission] = useState(null);
  const [position, setPosition] = useState(null);
  const isGranted = permission === "granted";

  useEffect(() => {
    if (isAppActive) location.getPermission().then(setPermission);
  }, [location, isAppActive]);

  useEffect(() => {
    if (isAppActive && isGranted) location.getPosition().then(setPosition);
  }, [location, isAppActive, isGranted]);

  return {
    permission,
    position: isGranted ? position : null,
    requestPermission: async () => setPermission(await location.requestPermission()),
  };
}

/** Returns the RouteInfo from origin. A recent cached one is used while the request is pending. */
function useRouteInfo(projectId, origin, isOnline) {
  const dispatch = useDispatch();
  const now = useNow();
  const routeInfo = useSelector((state) => selectRouteInfo(state, projectId));
  const [status, setStatus] = useState("pending");

  useEffect(() => {
    if (!origin) return;
    dispatch(loadRoute({ projectId, origin })).then(
      () => setStatus("loaded"),
      () => setStatus("failed"),
    );
  }, [dispatch, projectId, origin, isOnline]);

  if (!origin || !routeInfo || status === "failed") return undefined;
  const isRecent = now - toTimestamp(routeInfo.fetchedAt) < MAX_CACHED_ROUTE_AGE_MS;
  return status === "loaded" || isRecent ? routeInfo : undefined;
}

function getTravelLabel(routeInfo, position, coordinates) {
  if (routeInfo) {
    return `${formatDistance(routeInfo.distanceM)} · ${formatDuration(routeInfo.durationS)} drive`;
  }
  if (!position || !coordinates) return null;
  return `${formatDistance(getStraightLineDistance(position, coordinates))} in a straight line`;
}

/** Returns where a project is and, with the location permission, how far away. */
export function useSiteLocation(project) {
  const isOnline = useSelector(selectIsOnline);
  const coordinates = useProjectCoordinates(project, isOnline);
  const { permission, position, requestPermission } = useDevicePosition();
  const routeInfo = useRouteInfo(project.id, coordinates && position, isOnline);

  return {
    coordinates,
    travelLabel: getTravelLabel(routeInfo, position, coordinates),
    canRequestPermission: Boolean(coordinates) && permission === "undetermined",
    requestPermission,
  };
}
