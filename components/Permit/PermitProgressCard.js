import Card from "../ui/Card";
import ProgressBar from "../ui/ProgressBar";

/** Bar of passed required inspections, above children. Absent when the agency lists none. */
export default function PermitProgressCard({ progress, children }) {
  const { passedTypes, requiredCount } = progress;
  if (requiredCount === 0) return null;

  return (
    <Card title="Progress" detail={`${passedTypes.length} of ${requiredCount} passed`}>
      <ProgressBar
        value={passedTypes.length}
        max={requiredCount}
        label="Required inspections passed"
      />
      {children}
    </Card>
  );
}
