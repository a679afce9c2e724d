import { useState } from "react";

import Field from "../Form/Field";
import Chip from "../ui/Chip";
import ChipRow from "../ui/ChipRow";
import FieldLink from "./FieldLink";

const COLLAPSED_TYPE_COUNT = 8;

/** Multiple choice among types. A long list shows its first types and the selected ones. */
export default function TypeField({ types, selectedTypes, error, onToggle }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const allTypes = [...new Set([...types, ...selectedTypes])];
  const visibleTypes = allTypes.filter(
    (type, index) => isExpanded || index < COLLAPSED_TYPE_COUNT || selectedTypes.includes(type),
  );
  const expandLink = allTypes.length > COLLAPSED_TYPE_COUNT && (
    <FieldLink
      label={isExpanded ? "Fewer types" : `All ${allTypes.length} types`}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );

  return (
    <Field
      label="Inspection type"
      accessory={expandLink}
      error={error}
      hint={types.length === 0 ? "The agency offers no inspections online for this permit." : null}
    >
      <ChipRow>
        {visibleTypes.map((type) => (
          <Chip
            key={type}
            label={type}
            isSelected={selectedTypes.includes(type)}
            onPress={() => onToggle(type)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
