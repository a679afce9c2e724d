import { useState } from "react";
import { ActivityIndicator, Pressable, StyleSheet, Text, View } from "react-native";

/**
 * A floating menu of `{ label, description?, run }` actions, in a look of its own so that it is not
 * mistaken for the product.
 */
export default function DevMenu({ title, actions, isInitiallyOpen = false }) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const [pendingLabel, setPendingLabel] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  async function handleRun({ label, run }) {
    setPendingLabel(label);
    setErrorMessage(null);
    try {
      await run();
    } catch (error) {
      setErrorMessage(error.message);
    }
    setPendingLabel(null);
  }

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label={title}
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <Text style={styles.description}>{"D\nE\nV"}</Text>
      </Pressable>
    );
  }
  return (
    <View style={styles.panel}>
      <Pressable role="button" onPress={() => setIsOpen(false)} style={styles.row}>
        <Text style={[styles.description, styles.texts]}>{title}</Text>
        <Text style={styles.label}>Hide</Text>
      </Pressable>
      {actions.map((action) => (
        <Pressable
          key={action.label}
          role="button"
          aria-label={action.label}
          disabled={pendingLabel !== null}
          onPress={() => handleRun(action)}
          style={({ pressed }) => [styles.row, styles.action, pressed && styles.pressed]}
        >
          <View style={styles.texts}>
            <Text style={styles.label}>{action.label}</Text>
            {action.description && <Text style={styles.description}>{action.description}</Text>}
          </View>
          {pendingLabel === action.label && <ActivityIndicator color="#FFFFFF" />}
        </Pressable>
      ))}
      {errorMessage && <Text style={styles.error}>{errorMessage}</Text>}
    </View>
  );
}

const surface = { position: "absolute", backgroundColor: "#27203F" };

const styles = StyleSheet.create({
  tab: { ...surface, top: "45%", right: 0, padding: 4, opacity: 0.7 },
  panel: { ...surface, right: 16, bottom: 112, left: 16, borderRadius: 12 },
  row: { flexDirection: "row", alignItems: "center", minHeight: 44, paddingHorizontal: 14 },
  action: { paddingVertical: 6, borderTopWidth: 1, borderTopColor: "#443A68" },
  pressed: { opacity: 0.6 },
  texts: { flex: 1 },
  label: { fontSize: 15, fontWeight: "600", color: "#FFFFFF" },
  description: { fontSize: 12, color: "#CFC8EA" },
  error: { padding: 14, color: "#FFB4AE" },
});
