import { useEffect, useState } from "react";
import { Modal, Pressable, StyleSheet, Text, View } from "react-native";

import { createEmitter } from "../../gateways/createEmitter";

const requests = createEmitter();

/** A confirmAction that FakeSystemDialog renders. A null cancelLabel omits that button. */
export function showSystemDialog(options) {
  return new Promise((resolve) => requests.emit({ cancelLabel: "Cancel", ...options, resolve }));
}

/** Stands in for the system's alert, share sheet, calendar form, maps app and dialer. */
export default function FakeSystemDialog() {
  const [request, setRequest] = useState(null);
  useEffect(() => requests.subscribe(setRequest), []);

  if (!request) {
    return null;
  }

  function renderButton(label, isConfirmed) {
    const handlePress = () => {
      setRequest(null);
      request.resolve(isConfirmed);
    };
    const isDestructive = isConfirmed && request.isDestructive;
    return (
      <Pressable role="button" style={styles.button} onPress={handlePress}>
        <Text style={[styles.buttonLabel, isDestructive && styles.destructive]}>{label}</Text>
      </Pressable>
    );
  }

  return (
    <Modal transparent>
      <View style={styles.backdrop}>
        <View role="alertdialog" style={styles.dialog}>
          <Text style={styles.title}>{request.title}</Text>
          <Text style={styles.message}>{request.message}</Text>
          <View style={styles.buttons}>
            {request.cancelLabel && renderButton(request.cancelLabel, false)}
            {renderButton(request.confirmLabel, true)}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: "#0006" },
  dialog: { width: 280, paddingTop: 20, borderRadius: 14, backgroundColor: "#F5F5F7" },
  title: { paddingHorizontal: 16, fontSize: 17, fontWeight: "600", textAlign: "center" },
  message: { padding: 16, paddingTop: 6, fontSize: 13, lineHeight: 18, textAlign: "center" },
  buttons: { flexDirection: "row", borderTopWidth: 1, borderColor: "#D4D4D8" },
  button: { flex: 1, minHeight: 44, justifyContent: "center", padding: 8 },
  buttonLabel: { fontSize: 16, textAlign: "center", color: "#0060DF" },
  destructive: { color: "#C62828" },
});
