import { StyleSheet, View } from "react-native";

import { FONT_FAMILIES, SPACING, TEXT_VARIANTS } from "../../styles";
import TextField from "../Form/TextField";
import AppText from "../ui/AppText";
import Button from "../ui/Button";

/** The sign-in step that takes the mailed code. form is the result of useSignInForm. */
export default function CodeStep({ form }) {
  return (
    <>
      <AppText variant="bodySmall" color="textSecondary" aria-live="polite">
        {form.wasCodeResent ? "We sent a new code to " : "We sent a 6-digit code to "}
        <AppText variant="label">{form.email}</AppText>
      </AppText>
      <TextField
        label="Code"
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        onSubmitEditing={form.submitStep}
        inputStyle={styles.code}
        {...form.getFieldProps("code")}
      />
      <View style={styles.links}>
        <Button
          variant="link"
          label="Send a new code"
          isLoading={form.isResending}
          onPress={form.resendCode}
        />
        <Button variant="link" label="Change email" onPress={form.changeEmail} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: TEXT_VARIANTS.largeTitle.fontSize,
    letterSpacing: 6,
    textAlign: "center",
  },
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.lg,
    marginVertical: -SPACING.xs,
  },
});
