import { getPermitStatusDisplay } from "../../utils/permitProgress";
import Badge from "../ui/Badge";

export default function PermitStatusBadge({ permit }) {
  return <Badge {...getPermitStatusDisplay(permit)} />;
}
