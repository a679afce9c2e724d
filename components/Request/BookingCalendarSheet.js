import { useState } from "react";

import { getBookingDay, getDateErrorMessage } from "../../utils/agencyCalendar";
import { getIsoWeekday } from "../../utils/dates";
import BottomSheet from "../Modal/BottomSheet";
import Notice from "../ui/Notice";
import MonthCalendar from "./MonthCalendar";

/** Month view of days. An open day is selected; any other says why it cannot be. */
export default function BookingCalendarSheet({ calendar, days, value, onSelect, onClose }) {
  const [errorMessage, setErrorMessage] = useState(null);

  function getDayState(date) {
    const { errorCode, label } = getBookingDay(date, calendar);
    const isWorkDay = calendar.agency.workDays.includes(getIsoWeekday(date));
    const isBlocked = errorCode === "date_closed" || errorCode === "date_unavailable";
    return {
      isSelected: date === value && !errorCode,
      isHighlighted: !errorCode,
      isMuted: Boolean(errorCode),
      caption: isWorkDay && isBlocked ? label : null,
      spokenState: label,
    };
  }

  function handleSelect(date) {
    const message = getDateErrorMessage(date, calendar);
    setErrorMessage(message);
    if (!message) {
      onSelect(date);
      onClose();
    }
  }

  return (
    <BottomSheet
      isVisible
      title="Pick a date"
      onClose={onClose}
      footer={
        <Notice
          isFixed
          tone={errorMessage ? "danger" : "primary"}
          message={errorMessage ?? "Outlined days are open."}
        />
      }
    >
      <MonthCalendar
        initialDate={days.find(({ date }) => date === value)?.date ?? days[0].date}
        minDate={days[0].date}
        maxDate={days.at(-1).date}
        getDayState={getDayState}
        onSelect={handleSelect}
      />
    </BottomSheet>
  );
}
