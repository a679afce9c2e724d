import { useState } from "react";

import { getBookingDay, getDateErrorMessage } from "../../utils/agencyCalendar";
import BottomSheet from "../Modal/BottomSheet";
import Notice from "../ui/Notice";
import MonthCalendar from "./MonthCalendar";

const CAPTIONED_CODES = ["date_closed", "date_unavailable"];

/** Month view of days. An open day is selected; any other says why it cannot be. */
export default function BookingCalendarSheet({ calendar, days, value, onSelect, onClose }) {
  const [errorMessage, setErrorMessage] = useState(null);

  function getDayState(date) {
    const { errorCode, label } = getBookingDay(date, calendar);
    return {
      isSelected: date === value && !errorCode,
      isHighlighted: !errorCode,
      isMuted: Boolean(errorCode),
      caption: CAPTIONED_CODES.includes(errorCode) ? label : null,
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
          tone={errorMessage ? "danger" : "primary"}
          message={errorMessage ?? "Blue days are open. Tap any other day to see why it isn’t."}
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
