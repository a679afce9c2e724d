import { useState } from "react";

import { DATE_PRESETS, getDateRangeLabel } from "../../utils/inspectionList";
import BottomSheet from "../Modal/BottomSheet";
import MonthCalendar from "../Request/MonthCalendar";
import Button from "../ui/Button";
import FilterChip from "../ui/FilterChip";

const CURRENT_RANGE = "current";
const NEW_RANGE = "new";

function DateRangeSheet({ today, onApply, onClose }) {
  const [pickedDates, setPickedDates] = useState([]);
  const [startDate, endDate = startDate] = [...pickedDates].sort();
  const dateRange = startDate && { startDate, endDate };

  function handleApply() {
    onApply(dateRange);
    onClose();
  }

  return (
    <BottomSheet
      isVisible
      title="First and last day"
      onClose={onClose}
      footer={
        <Button
          label={dateRange ? `Show ${getDateRangeLabel(dateRange)}` : "Tap the first day"}
          isDisabled={!dateRange}
          onPress={handleApply}
        />
      }
    >
      <MonthCalendar
        initialDate={today}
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
  const [isPickingRange, setIsPickingRange] = useState(false);
  const getLabel = (dateRange) => getDateRangeLabel(dateRange, isUpcoming);
  const options = [
    { value: null, label: getLabel(null) },
    ...DATE_PRESETS.map((preset) => ({
      value: preset.value,
      label: getLabel({ preset: preset.value }),
    })),
    ...(value?.startDate ? [{ value: CURRENT_RANGE, label: getLabel(value) }] : []),
    { value: NEW_RANGE, label: "Choose dates…" },
  ];

  function handleChange(optionValue) {
    if (optionValue === NEW_RANGE) {
      setIsPickingRange(true);
    } else if (optionValue !== CURRENT_RANGE) {
      onChange(optionValue && { preset: optionValue });
    }
  }

  return (
    <>
      <FilterChip
        title="Date"
        options={options}
        value={value && (value.preset ?? CURRENT_RANGE)}
        onChange={handleChange}
      />
      {isPickingRange && (
        <DateRangeSheet today={today} onApply={onChange} onClose={() => setIsPickingRange(false)} />
      )}
    </>
  );
}
