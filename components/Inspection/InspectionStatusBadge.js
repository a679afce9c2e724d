import { getStatusDisplay } from "../../utils/inspectionStatus";
import Badge from "../ui/Badge";

export default function InspectionStatusBadge({ inspection, style }) {
  return <Badge {...getStatusDisplay(inspection)} style={style} />;
}
