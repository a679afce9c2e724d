import { useRef } from "react";

import TextField from "./TextField";

/** Name and phone fields. getFieldProps is that of useFormFields. */
export default function ProfileFields({ getFieldProps, onSubmit }) {
  const phoneInputRef = useRef(null);

  return (
    <>
      <TextField
        label="Your name"
        hint="Inspectors and other contractors see this."
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => phoneInputRef.current.focus()}
        {...getFieldProps("displayName")}
      />
      <TextField
        ref={phoneInputRef}
        label="Phone (optional)"
        hint="Fills in the on-site contact when you book."
        autoComplete="tel"
        inputMode="tel"
        onSubmitEditing={onSubmit}
        {...getFieldProps("phone")}
      />
    </>
  );
}
