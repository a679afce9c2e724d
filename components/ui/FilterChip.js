import { useState } from "react";

import ListModal from "../Modal/ListModal";
import FilterPill from "./FilterPill";

/**
 * Pill that opens a list of options, `{ value, label }`. The first option means no filter; any
 * other fills the pill. title names the filter, such as "Agency".
 */
export default function FilterChip({ title, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value) ?? options[0];

  return (
    <>
      <FilterPill
        title={title}
        label={selectedOption.label}
        isActive={selectedOption !== options[0]}
        isOpen={isOpen}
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
