import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles";
import { ROLE_LABELS } from "../../utils/threads";
import ContactAvatar from "../Thread/ContactAvatar";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Icon from "../ui/Icon";

const ACTION_ICONS = { Message: "chatbubble-outline", Call: "call-outline" };

/** Row of a contact. actionLabel is "Message" or "Call"; without one the row is not a button. */
export default function ContactCard({ contact, note, actionLabel, onPress }) {
  const roleLabel = [ROLE_LABELS[contact.role], contact.company].filter(Boolean).join(" · ");
  const spokenParts = [actionLabel, contact.name, roleLabel, note];
  // The section title shows the role.
  const caption = [contact.company, note].filter(Boolean).join("\n");

  return (
    <Card
      accessible
      accessibilityLabel={spokenParts.filter(Boolean).join(", ")}
      onPress={onPress}
      style={styles.card}
    >
      <ContactAvatar contact={contact} />
      <View style={styles.texts}>
        <AppText variant="heading">{contact.name}</AppText>
        {caption ? (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        ) : null}
      </View>
      {actionLabel && <Icon name={ACTION_ICONS[actionLabel]} size={22} color="primary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  texts: { flex: 1 },
});
