import { validateRequest } from "../../utils/requestValidation";
import { cases, defaults } from "../cases/requestValidation.json";
import { buildAgency, buildInspection, buildPermit } from "../support/entities";

const expandValue = (value) => (value?.repeatCount ? value.text.repeat(value.repeatCount) : value);

test.each(cases)("$name", (testCase) => {
  const { now, inspections, availableDates } = { ...defaults, ...testCase };
  const fields = Object.entries({ ...defaults.request, ...testCase.request });
  const request = Object.fromEntries(fields.map(([name, value]) => [name, expandValue(value)]));

  const errorCodes = validateRequest(request, {
    now: Date.parse(now),
    agency: buildAgency({ ...defaults.agency, ...testCase.agency }),
    permit: buildPermit({ ...defaults.permit, ...testCase.permit }),
    inspections: inspections.map(buildInspection),
    availableDates,
  });

  expect(errorCodes).toEqual(testCase.errors);
});
