import SectionTitle from "../ui/SectionTitle";
import InspectionCard from "./InspectionCard";

/** Titled cards of a few inspections, absent without any. cardProps go to each InspectionCard. */
export default function InspectionSection({ title, inspections, ...cardProps }) {
  if (inspections.length === 0) return null;

  return (
    <>
      <SectionTitle title={title} />
      {inspections.map((inspection) => (
        <InspectionCard key={inspection.id} inspection={inspection} {...cardProps} />
      ))}
    </>
  );
}
