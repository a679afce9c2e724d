import { getPermitStatusDisplay } from "../../utils/permitProgress";
import Badge from "../ui/Badge";

export default function PermitStatusBadge({ permit, style }) {
  return <Badge {...getPermitStatusDisplay(permit)} style={style} />;
}
