import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles";
import Checkbox from "../Form/Checkbox";
import Card from "../ui/Card";

/** The failed items as a checklist. onChange gets the item and whether it is now fixed. */
export default function CorrectionsCard({ inspection: { failedItems, fixedItems }, onChange }) {
  const items = [...new Set(failedItems)];
  if (items.length === 0) return null;
  const fixedCount = items.filter((item) => fixedItems.includes(item)).length;

  return (
    <Card title="Corrections" detail={`${fixedCount} of ${items.length} fixed`}>
      <View style={styles.list}>
        {items.map((item) => (
          <Checkbox
            key={item}
            label={item}
            isChecked={fixedItems.includes(item)}
            onChange={(isFixed) => onChange(item, isFixed)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ list: { marginVertical: -SPACING.xs } });
