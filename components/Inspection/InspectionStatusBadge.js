import { getStatusDisplay } from "../../utils/inspectionStatus";
import Badge from "../ui/Badge";

export default function InspectionStatusBadge({ inspection }) {
  return <Badge {...getStatusDisplay(inspection)} />;
}
