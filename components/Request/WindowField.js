import { formatClockTime } from "../../utils/dates";
import { WINDOW_LABELS } from "../../utils/inspectionSchedule";
import Field from "../Form/Field";
import AppText from "../ui/AppText";
import SegmentedControl from "../ui/SegmentedControl";

const WINDOW_OPTIONS = Object.entries(WINDOW_LABELS).map(([value, label]) => ({ value, label }));

/** Choice of AM, PM or any time, with the agency's hours for the chosen half of the day. */
export default function WindowField({ agency, value, onChange }) {
  const hours = agency.windowHours[value];
  const hoursText = hours && (
    <AppText variant="caption" color="textSecondary">
      {`${formatClockTime(hours.start)} to ${formatClockTime(hours.end)}`}
    </AppText>
  );

  return (
    <Field label="Time" accessory={hoursText}>
      <SegmentedControl label="Time" options={WINDOW_OPTIONS} value={value} onChange={onChange} />
    </Field>
  );
}
