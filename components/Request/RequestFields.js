import { getRefusalMessage } from "../../utils/errorMessages";
import { isRefused } from "../../utils/inspectionStatus";
import { getPermitStatusDisplay, isPermitBookable } from "../../utils/permitProgress";
import { MAX_NOTES_LENGTH } from "../../utils/requestValidation";
import { countCharacters } from "../../utils/textValidation";
import SelectField from "../Form/SelectField";
import TextField from "../Form/TextField";
import PermitNotices from "../Permit/PermitNotices";
import Notice from "../ui/Notice";
import DateField from "./DateField";
import SiteContactFields from "./SiteContactFields";
import TypeField from "./TypeField";
import WindowField from "./WindowField";

function createPermitOption(permit) {
  const status = isPermitBookable(permit) ? "" : ` (${getPermitStatusDisplay(permit).label})`;
  return { value: permit.id, label: permit.number, description: `${permit.type}${status}` };
}

/** The fields of form, the result of useRequestForm, once it has one of permits. */
export default function RequestFields({ form, permits, isSubmitting }) {
  const { values, permit, calendar, savedRequest, changeValues } = form;
  // Just before the screen closes, the newly queued requests would count as duplicates.
  const errors = isSubmitting ? {} : form.errors;
  const wasRefused = Boolean(savedRequest) && isRefused(savedRequest);

  return (
    <>
      {wasRefused && (
        <Notice tone="danger" title="Not booked" message={getRefusalMessage(savedRequest)} />
      )}
      <SelectField
        label="Permit"
        // On the server, a refused request's id belongs to its permit.
        options={(wasRefused || savedRequest?.isQueued ? [permit] : permits).map(
          createPermitOption,
        )}
        value={permit.id}
        error={errors.permitId}
        onChange={form.changePermit}
      />
      <PermitNotices permit={permit} agency={calendar.agency} now={calendar.now} />
      <TypeField
        types={form.typeOptions}
        selectedTypes={values.types}
        isLoading={permit.isImporting}
        error={errors.type}
        onToggle={form.toggleType}
      />
      <DateField
        label="Preferred date"
        calendar={calendar}
        availabilityStatus={form.availabilityStatus}
        value={values.preferredDate}
        onChange={(preferredDate) => changeValues({ preferredDate })}
      />
      <WindowField
        agency={calendar.agency}
        value={values.window}
        onChange={(window) => changeValues({ window })}
      />
      <SiteContactFields values={values} errors={errors} onChange={changeValues} />
      <TextField
        label="Notes"
        placeholder="Gate code, lockbox, where to park"
        multiline
        value={values.notes}
        error={errors.notes}
        counter={{ count: countCharacters(values.notes), max: MAX_NOTES_LENGTH }}
        onChangeText={(notes) => changeValues({ notes })}
      />
    </>
  );
}
