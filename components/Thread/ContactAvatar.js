import IconCircle from "../ui/IconCircle";

const ROLE_DISPLAYS = {
  inspector: { icon: "shield-checkmark", tone: "primary" },
  contractor: { icon: "hammer", tone: "neutral" },
};

export default function ContactAvatar({ contact }) {
  return <IconCircle {...ROLE_DISPLAYS[contact.role]} />;
}
