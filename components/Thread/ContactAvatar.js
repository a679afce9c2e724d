import { useHasLargeText } from "../../hooks/useHasLargeText";
import IconCircle from "../ui/IconCircle";

const ROLE_DISPLAYS = {
  inspector: { icon: "shield-checkmark", tone: "primary" },
  contractor: { icon: "hammer", tone: "neutral" },
};

/** Gives its width to the text beside it when that text is large. */
export default function ContactAvatar({ contact }) {
  return useHasLargeText() ? null : <IconCircle {...ROLE_DISPLAYS[contact.role]} />;
}
