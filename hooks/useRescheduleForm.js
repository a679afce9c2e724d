import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { useServices } from "../context/ServicesContext";
import { selectIsOnline } from "../context/store/selectors/session";
import { rescheduleInspection } from "../context/store/thunks/inspections";
import { getDateErrorCode } from "../utils/agencyCalendar";
import { getBookedWindow, getInspectionDate } from "../utils/inspectionSchedule";
import { getRescheduleAvailability } from "../utils/inspectionStatus";
import { useAvailableDates } from "./useAvailableDates";

/** State and submit of the reschedule form. blocker is why it cannot be submitted, or null. */
export function useRescheduleForm({ inspection, agency }) {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const isOnline = useSelector(selectIsOnline);
  const currentWindow = getBookedWindow(inspection, agency);
  const [values, setValues] = useState({ preferredDate: null, window: currentWindow });
  const { calendar, availabilityStatus, recheckDate } = useAvailableDates({
    agency,
    permitId: inspection.permitId,
    types: [inspection.type],
  });
  const availability = getRescheduleAvailability(inspection, calendar.now);

  function getBlocker() {
    const { preferredDate, window } = values;
    if (availability.state !== "allowed") return "This inspection can no longer be moved here";
    if (!isOnline) return "You’re offline. Rescheduling needs a connection";
    if (!preferredDate || getDateErrorCode(preferredDate, calendar)) return "Choose an open day";
    const isUnchanged =
      preferredDate === getInspectionDate(inspection, agency) && window === currentWindow;
    return isUnchanged ? "Choose a different day or time" : null;
  }

  /** Resolves with false when the date is no longer open. */
  async function submitReschedule() {
    if (!(await recheckDate(values.preferredDate))) {
      haptics.notifyError();
      return false;
    }
    await dispatch(rescheduleInspection({ inspectionId: inspection.id, ...values }));
    haptics.notifySuccess();
    return true;
  }

  return {
    values,
    calendar,
    availabilityStatus,
    availability,
    blocker: getBlocker(),
    changeValues: (changes) => setValues({ ...values, ...changes }),
    submitReschedule,
  };
}
