import { useSignInForm } from "../../hooks/useSignInForm";
import ProfileFields from "../Form/ProfileFields";
import TextField from "../Form/TextField";
import BottomSheet from "../Modal/BottomSheet";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import CodeStep from "./CodeStep";

const STEP_LABELS = {
  email: { title: "Sign in or sign up", submitLabel: "Send code" },
  code: { title: "Check your email", submitLabel: "Continue" },
  profile: { title: "Welcome to Greentag", submitLabel: "Create account" },
};

/** The sign-in steps. Closing the sheet keeps the current step and what was typed. */
export default function SignInSheet({ isVisible, onClose }) {
  const form = useSignInForm();
  const { title, submitLabel } = STEP_LABELS[form.step];

  const footer = (
    <>
      {form.errorMessage && <Notice tone="danger" message={form.errorMessage} />}
      <Button
        label={form.hasSubmitFailed ? "Try again" : submitLabel}
        isLoading={form.isSubmitting}
        onPress={form.submitStep}
      />
    </>
  );

  return (
    <BottomSheet isVisible={isVisible} title={title} footer={footer} onClose={onClose}>
      {form.step === "email" && (
        <TextField
          label="Email"
          hint="We’ll email you a code. There’s no password."
          placeholder="name@company.com"
          autoFocus
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          enterKeyHint="send"
          submitBehavior="submit"
          onSubmitEditing={form.submitStep}
          {...form.getFieldProps("email")}
        />
      )}
      {form.step === "code" && <CodeStep form={form} />}
      {form.step === "profile" && (
        <ProfileFields getFieldProps={form.getFieldProps} onSubmit={form.submitStep} />
      )}
    </BottomSheet>
  );
}
