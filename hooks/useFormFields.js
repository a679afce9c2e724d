import { useState } from "react";

import { getFieldErrorMessage } from "../utils/errorMessages";

/** Holds text fields and their error codes. Editing a field clears its error. */
export function useFormFields(initialValues) {
  const [values, setValues] = useState(initialValues);
  const [errorCodes, setErrorCodes] = useState({});

  function setValue(name, value) {
    setValues((currentValues) => ({ ...currentValues, [name]: value }));
    setErrorCodes((currentCodes) => ({ ...currentCodes, [name]: undefined }));
  }

  /** Returns the value, error and onChangeText props of the TextField for name. */
  function getFieldProps(name) {
    return {
      value: values[name],
      error: errorCodes[name] && getFieldErrorMessage(name, errorCodes[name]),
      onChangeText: (value) => setValue(name, value),
    };
  }

  /** Shows the error codes that validate(values) returns. Returns true when there are none. */
  function validateFields(validate) {
    const newErrorCodes = validate(values);
    setErrorCodes(newErrorCodes);
    return Object.keys(newErrorCodes).length === 0;
  }

  return { values, setValue, setErrorCodes, getFieldProps, validateFields };
}
