import Button from "../ui/Button";
import Footer from "../ui/Footer";
import Notice from "../ui/Notice";

const MAIN_BUTTONS = {
  edit: { label: "Edit request", icon: "create-outline" },
  reschedule: { label: "Reschedule", icon: "calendar-outline" },
  call: { label: "Call agency", icon: "call-outline" },
  reinspect: { label: "Request re-inspection", icon: "refresh" },
  rebook: { label: "Request again", icon: "refresh" },
};

/** The button of mainAction under the latest action's feedback. */
export default function InspectionFooter({ mainAction, feedback, onPress, onDismissFeedback }) {
  return (
    <Footer>
      {feedback && <Notice isFixed {...feedback} actionLabel="OK" onAction={onDismissFeedback} />}
      {mainAction && <Button {...MAIN_BUTTONS[mainAction]} onPress={onPress} />}
    </Footer>
  );
}
