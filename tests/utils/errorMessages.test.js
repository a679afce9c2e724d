import {
  getErrorMessage,
  getFieldErrorMessage,
  getRefusalMessage,
} from "../../utils/errorMessages";

test("a technical message is never shown", () => {
  expect(getErrorMessage(new Error("SQLITE_FULL"))).toBe("Something went wrong. Try again.");
});

test("an agency's refusal is shown in its own words", () => {
  expect(getErrorMessage({ code: "agency_refused", message: "Fees owed" })).toBe("Fees owed");
  expect(getRefusalMessage({ refusalCode: "agency_refused", refusalReason: "Fees owed" })).toBe(
    "Fees owed",
  );
});

test("a validation error names the first field's cause", () => {
  const error = { code: "validation_failed", fields: { preferredDate: "date_closed" } };

  expect(getErrorMessage(error)).toMatch(/closed that day/);
});

test("a generic code gets its field's message", () => {
  expect(getFieldErrorMessage("siteContactName", "required")).toBe("Enter who will be on site.");
});
