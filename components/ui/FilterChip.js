import { useState } from "react";

import ListModal from "../Modal/ListModal";
import Chip from "./Chip";

/**
 * Pill that opens a list of options, `{ value, label }`. The first option means no filter; any
 * other fills the pill. title names the filter, such as "Agency".
 */
export default function FilterChip({ title, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value) ?? options[0];

  return (
    <>
      <Chip
        role="button"
        accessibilityLabel={`${title}: ${selectedOption.label}`}
        label={selectedOption.label}
        isSelected={selectedOption !== options[0]}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
      />
      <ListModal
        isVisible={isOpen}
        title={title}
        options={options}
        value={selectedOption.value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
