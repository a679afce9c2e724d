import { useEffect, useState } from "react";
import { shallowEqual, useDispatch, useSelector, useStore } from "react-redux";

import { useServices } from "../context/ServicesContext";
import { selectAvailableDates } from "../context/store/selectors/inspections";
import { selectIsOnline } from "../context/store/selectors/session";
import { loadAvailableDates } from "../context/store/thunks/inspections";
import { getDateErrorCode, intersectAvailableDates } from "../utils/agencyCalendar";
import { useNow } from "./useNow";

/** A slow agency must not hold up a submit: the server checks the date as well. */
const RECHECK_TIMEOUT_MS = 3_000;

function selectLookups(state, permitId, types) {
  return types.map((type) => selectAvailableDates(state, permitId, type));
}

/** Resolves with whether the dates of every type were fetched. */
async function loadDates(dispatch, permitId, types) {
  const outcomes = await Promise.allSettled(
    types.map((type) => dispatch(loadAvailableDates({ permitId, type }))),
  );
  return outcomes.every(({ status }) => status === "fulfilled");
}

function waitAtMost(promise, timeoutMs) {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs);
    promise.finally(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/**
 * Returns the calendar, {agency, now, availableDates}, on which all of types can be booked: cached
 * at once, then fetched. availabilityStatus is "loading", "unchecked" or "checked".
 * recheckDate(date) fetches again and resolves with whether date is still open.
 */
export function useAvailableDates({ agency, permitId, types }) {
  const dispatch = useDispatch();
  const store = useStore();
  const { clock } = useServices();
  const now = useNow();
  const isOnline = useSelector(selectIsOnline);
  const lookups = useSelector((state) => selectLookups(state, permitId, types), shallowEqual);
  const [lastLoad, setLastLoad] = useState(null);
  const typesKey = JSON.stringify(types);

  useEffect(() => {
    let isCurrent = true;
    const requestedTypes = JSON.parse(typesKey);
    if (isOnline && requestedTypes.length > 0) {
      loadDates(dispatch, permitId, requestedTypes).then((isLoaded) => {
        if (isCurrent) setLastLoad({ permitId, typesKey, isLoaded });
      });
    }
    return () => {
      isCurrent = false;
    };
  }, [dispatch, isOnline, permitId, typesKey]);

  function createCalendar(currentLookups, instant) {
    const calendar = { agency, now: instant };
    return { ...calendar, availableDates: intersectAvailableDates(currentLookups, calendar) };
  }

  function getAvailabilityStatus() {
    if (types.length === 0) return "checked";
    if (!isOnline) return "unchecked";
    if (lastLoad?.typesKey !== typesKey || lastLoad.permitId !== permitId) {
      return lookups.every(Boolean) ? "checked" : "loading";
    }
    return lastLoad.isLoaded ? "checked" : "unchecked";
  }

  async function recheckDate(date) {
    if (isOnline) await waitAtMost(loadDates(dispatch, permitId, types), RECHECK_TIMEOUT_MS);
    const latestLookups = selectLookups(store.getState(), permitId, types);
    return getDateErrorCode(date, createCalendar(latestLookups, clock.now())) === null;
  }

  return {
    calendar: createCalendar(lookups, now),
    availabilityStatus: getAvailabilityStatus(),
    recheckDate,
  };
}
