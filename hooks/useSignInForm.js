import { useState } from "react";
import { useDispatch } from "react-redux";

import { requestSignInCode, signIn } from "../context/store/thunks/session";
import {
  normalizeCode,
  normalizeEmail,
  normalizeProfile,
  validateCode,
  validateEmail,
  validateProfile,
} from "../utils/accountValidation";
import { useAsyncAction } from "./useAsyncAction";
import { useFormFields } from "./useFormFields";

const VALIDATORS_BY_STEP = { email: validateEmail, code: validateCode, profile: validateProfile };

/** State of the sign-in steps: "email", "code" and, for a new user, "profile". */
export function useSignInForm() {
  const dispatch = useDispatch();
  const fields = useFormFields({ email: "", code: "", displayName: "", phone: "" });
  const [step, setStep] = useState("email");
  const [wasCodeResent, setWasCodeResent] = useState(false);
  const email = normalizeEmail(fields.values.email);

  async function sendCode() {
    await dispatch(requestSignInCode(email));
    fields.setValue("code", "");
    setWasCodeResent(step === "code");
    setStep("code");
  }

  async function createSession() {
    const profile = step === "profile" ? normalizeProfile(fields.values) : {};
    try {
      await dispatch(signIn({ email, code: normalizeCode(fields.values.code), ...profile }));
    } catch (error) {
      if (error.code === "profile_required") {
        setStep("profile");
      } else if (error.code === "invalid_code") {
        setStep("code");
        setWasCodeResent(false);
        fields.setErrorCodes({ code: error.code });
      } else {
        throw error;
      }
    }
  }

  const submission = useAsyncAction(step === "email" ? sendCode : createSession);
  const resending = useAsyncAction(sendCode);

  function clearErrors() {
    submission.clearError();
    resending.clearError();
  }

  function submitStep() {
    clearErrors();
    if (fields.validateFields(VALIDATORS_BY_STEP[step])) submission.run();
  }

  function resendCode() {
    clearErrors();
    resending.run();
  }

  function changeEmail() {
    clearErrors();
    setStep("email");
  }

  return {
    step,
    email,
    wasCodeResent,
    getFieldProps: fields.getFieldProps,
    isSubmitting: submission.isPending,
    isResending: resending.isPending,
    hasSubmitFailed: submission.errorMessage !== null,
    errorMessage: submission.errorMessage ?? resending.errorMessage,
    submitStep,
    resendCode,
    changeEmail,
  };
}
