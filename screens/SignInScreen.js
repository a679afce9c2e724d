import { useState } from "react";
import { Image, View } from "react-native";

import SignInSheet from "../components/SignIn/SignInSheet";
import AppText from "../components/ui/AppText";
import Button from "../components/ui/Button";
import Footer from "../components/ui/Footer";
import IconCircle from "../components/ui/IconCircle";
import Notice from "../components/ui/Notice";
import Screen from "../components/ui/Screen";
import { useSession } from "../hooks/useSession";
import { createThemedStyles, MAX_BAR_FONT_SCALE } from "../styles";

const BENEFITS = [
  { icon: "calendar", text: "Book an inspection in four taps" },
  { icon: "notifications", text: "See results as they are posted" },
  { icon: "cloud-offline", text: "Keeps working without signal" },
];

export default function SignInScreen() {
  const styles = useStyles();
  const { wasSessionExpired } = useSession();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const footer = (
    <Footer style={styles.footer}>
      {wasSessionExpired && (
        <Notice
          isFixed
          tone="warning"
          message="You’ve been signed out. Anything unsent is saved, and goes out when you sign in again."
        />
      )}
      <Button label="Sign in" onPress={() => setIsSheetVisible(true)} />
    </Footer>
  );

  return (
    <Screen isScrollable footer={footer} style={styles.screen}>
      <View style={styles.content}>
        <Image source={require("../assets/images/mark.png")} aria-hidden style={styles.mark} />
        <AppText variant="display" role="heading" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          Greentag
        </AppText>
        <AppText variant="lead" color="textSecondary">
          Every permit and inspection, from every city you build in.
        </AppText>
        <View style={styles.benefits}>
          {BENEFITS.map(({ icon, text }) => (
            <View key={icon} style={styles.benefit}>
              <IconCircle icon={icon} size={36} />
              <AppText style={styles.benefitText}>{text}</AppText>
            </View>
          ))}
        </View>
      </View>
      <SignInSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  screen: { backgroundColor: colors.card },
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.sm,
  },
  mark: { width: 76, height: 76 },
  benefits: { gap: 14, marginTop: 28 },
  benefit: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  benefitText: { flex: 1 },
  footer: { borderTopWidth: 0 },
}));
