import { useState } from "react";

import { DATE_PRESETS, getDateRangeLabel } from "../../utils/inspectionList";
import BottomSheet from "../Modal/BottomSheet";
import MonthCalendar from "../Request/MonthCalendar";
import Button from "../ui/Button";
import Chip from "../ui/Chip";
import ChipRow from "../ui/ChipRow";

const PRESET_RANGES = [null, ...DATE_PRESETS.map(({ value }) => ({ preset: value }))];

function DateRangeSheet({ value, isUpcoming, today, onSelect, onClose }) {
  const [pickedDates, setPickedDates] = useState(
    value?.startDate ? [value.startDate, value.endDate] : [],
  );
  const [startDate, endDate = startDate] = [...pickedDates].sort();
  const pickedRange = startDate && { startDate, endDate };

  return (
    <BottomSheet
      isVisible
      title="Date"
      onClose={onClose}
      footer={
        <Button
          label={
            pickedRange ? `Show ${getDateRangeLabel(pickedRange)}` : "Tap a first and last day"
          }
          isDisabled={!pickedRange}
          onPress={() => onSelect(pickedRange)}
        />
      }
    >
      <ChipRow isScrollable>
        {PRESET_RANGES.map((range) => (
          <Chip
            key={range?.preset ?? "any"}
            role="radio"
            label={getDateRangeLabel(range, isUpcoming)}
            isSelected={!pickedRange && range?.preset === value?.preset}
            onPress={() => onSelect(range)}
          />
        ))}
      </ChipRow>
      <MonthCalendar
        initialDate={startDate ?? today}
        getDayState={(date) => ({
          isSelected: pickedDates.includes(date),
          isHighlighted: date > startDate && date < endDate,
          caption: date === today ? "Today" : null,
        })}
        onSelect={(date) =>
          setPickedDates(pickedDates.length === 1 ? [...pickedDates, date] : [date])
        }
      />
    </BottomSheet>
  );
}

/** Filter whose value is null, {preset} or {startDate, endDate}. */
export default function DateRangeFilter({ value, isUpcoming, today, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const label = getDateRangeLabel(value, isUpcoming);

  function handleSelect(dateRange) {
    onChange(dateRange);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        role="button"
        accessibilityLabel={`Date: ${label}`}
        label={label}
        isSelected={value !== null}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateRangeSheet
          value={value}
          isUpcoming={isUpcoming}
          today={today}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
