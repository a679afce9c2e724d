import { usePhoneCall } from "../../hooks/usePhoneCall";
import Button from "../ui/Button";
import Footer from "../ui/Footer";
import Notice from "../ui/Notice";

/** Replaces the compose box where agency has inspector messaging off. */
export default function MessagingOffFooter({ agency }) {
  const callPhone = usePhoneCall();

  return (
    <Footer>
      <Notice isFixed tone="neutral" message={`${agency.name} doesn’t take messages in the app.`} />
      {agency.phone ? (
        <Button
          label={`Call ${agency.phone}`}
          icon="call"
          onPress={() => callPhone(agency.phone)}
        />
      ) : null}
    </Footer>
  );
}
