import { useState } from "react";

import Field from "../Form/Field";
import Chip from "../ui/Chip";
import ChipRow from "../ui/ChipRow";
import FieldLink from "./FieldLink";

const COLLAPSED_TYPE_COUNT = 8;

function getHint(types, isLoading) {
  if (isLoading) return "Still loading this permit’s inspections from the agency…";
  return types.length === 0 ? "The agency offers no inspections online for this permit." : null;
}

/** Multiple choice among types. A long list shows its first types and the selected ones. */
export default function TypeField({ types, selectedTypes, isLoading, error, onToggle }) {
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
      hint={getHint(types, isLoading)}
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
