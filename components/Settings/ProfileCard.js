import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useHasLargeText } from "../../hooks/useHasLargeText";
import { SPACING } from "../../styles";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import IconCircle from "../ui/IconCircle";
import ProfileSheet from "./ProfileSheet";

export default function ProfileCard({ user }) {
  const [isEditing, setIsEditing] = useState(false);
  const hasLargeText = useHasLargeText();

  return (
    <Card style={hasLargeText ? styles.stackedCard : styles.card}>
      {!hasLargeText && <IconCircle icon="person" size={48} />}
      <View style={styles.texts}>
        <AppText variant="heading">{user.displayName}</AppText>
        <AppText variant="caption" color="textSecondary">
          {user.authSubject}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {user.phone ?? "No phone number"}
        </AppText>
      </View>
      <Button
        variant="link"
        label="Edit"
        accessibilityLabel="Edit profile"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <ProfileSheet user={user} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  stackedCard: { alignItems: "flex-start" },
  texts: { flexGrow: 1, flexShrink: 1, maxWidth: "100%" },
});
