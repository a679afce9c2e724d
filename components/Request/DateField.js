import { useState } from "react";

import { getCutoffNotice, getDateErrorMessage, listBookingDays } from "../../utils/agencyCalendar";
import Field from "../Form/Field";
import Notice from "../ui/Notice";
import BookingCalendarSheet from "./BookingCalendarSheet";
import DateStrip from "./DateStrip";
import FieldLink from "./FieldLink";

const AVAILABILITY_HINTS = {
  loading: "Checking open dates with the agency…",
  unchecked: "Open dates couldn’t be checked and may have changed.",
};

/**
 * Date strip with a month view, the reason that value cannot be booked, and the booking cutoff.
 * calendar is {agency, now, availableDates} and availabilityStatus comes from useAvailableDates.
 * currentDate is that of the booking being moved, if any.
 */
export default function DateField({
  label,
  calendar,
  availabilityStatus,
  currentDate,
  value,
  onChange,
}) {
  const [isMonthOpen, setIsMonthOpen] = useState(false);
  const days = listBookingDays(calendar).map((day) =>
    day.date === currentDate ? { ...day, label: "Current" } : day,
  );
  const earliestDate = days.find((day) => !day.errorCode)?.date;
  const errorMessage = value ? getDateErrorMessage(value, calendar) : null;
  const isCutoffNear = Boolean(earliestDate) && (!value || value === earliestDate);
  const cutoffNotice = isCutoffNear && getCutoffNotice(earliestDate, calendar);

  return (
    <>
      <Field
        label={label}
        accessory={<FieldLink label="More dates" onPress={() => setIsMonthOpen(true)} />}
        error={errorMessage}
        hint={AVAILABILITY_HINTS[availabilityStatus]}
      >
        <DateStrip days={days} value={value} onChange={onChange} />
      </Field>
      {cutoffNotice ? <Notice tone="warning" icon="time" message={cutoffNotice} /> : null}
      {!earliestDate && (
        <Notice
          tone="warning"
          message={`${calendar.agency.name} has no open day for this in the next 30 days. Call them or check back later.`}
        />
      )}
      {isMonthOpen && (
        <BookingCalendarSheet
          calendar={calendar}
          days={days}
          value={value}
          onSelect={onChange}
          onClose={() => setIsMonthOpen(false)}
        />
      )}
    </>
  );
}
