import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles";
import { getCorrectionProgress } from "../../utils/inspectionStatus";
import Checkbox from "../Form/Checkbox";
import Card from "../ui/Card";

/** The failed items as a checklist. onChange gets the item and whether it is now fixed. */
export default function CorrectionsCard({ inspection, onChange }) {
  const { items, label } = getCorrectionProgress(inspection);
  if (items.length === 0) return null;

  return (
    <Card title="Corrections" detail={label}>
      <View style={styles.list}>
        {items.map((item) => (
          <Checkbox
            key={item}
            label={item}
            isChecked={inspection.fixedItems.includes(item)}
            onChange={(isFixed) => onChange(item, isFixed)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ list: { marginVertical: -SPACING.xs } });
