import { Fragment, useState } from "react";
import { ScrollView } from "react-native";

import { useOpenThread } from "../../hooks/useOpenThread";
import { usePhoneCall } from "../../hooks/usePhoneCall";
import { LIST_CONTENT_STYLE } from "../../styles";
import { getContactPhone } from "../../utils/threads";
import RecipientSheet from "../Thread/RecipientSheet";
import EmptyState from "../ui/EmptyState";
import SectionTitle from "../ui/SectionTitle";
import ContactCard from "./ContactCard";

const ROLE_TITLES = { inspector: "Inspectors", contractor: "Contractors" };

/** Returns why a contact has no thread, or null when no reason is known. */
function getNoThreadReason(contact, agency) {
  if (contact.role === "contractor") return contact.userId ? null : "Not on Greentag";
  return agency.isMessagingEnabled ? null : "This agency takes calls only";
}

/** The other people on a project. A row opens its thread, or calls where there is none. */
export default function ContactsSection({ contacts, agency, writableGraphs }) {
  const openThread = useOpenThread();
  const callPhone = usePhoneCall();
  const [permitChoices, setPermitChoices] = useState(null);
  const sortedContacts = [...contacts].sort((first, second) =>
    first.name.localeCompare(second.name),
  );

  function getCardProps(contact) {
    const graphs = writableGraphs.filter(({ recipient }) => recipient.id === contact.id);
    if (graphs.length === 1) {
      return { actionLabel: "Message", onPress: () => openThread(graphs[0].thread.id) };
    }
    if (graphs.length > 1) {
      return { actionLabel: "Message", onPress: () => setPermitChoices(graphs) };
    }
    const phone = getContactPhone(contact, agency);
    const note = [getNoThreadReason(contact, agency), phone].filter(Boolean).join("\n");
    return phone ? { note, actionLabel: "Call", onPress: () => callPhone(phone) } : { note };
  }

  return (
    // Taps in the sheet pass through this ScrollView, which would spend one on the keyboard.
    <ScrollView contentContainerStyle={LIST_CONTENT_STYLE} keyboardShouldPersistTaps="handled">
      {contacts.length === 0 && (
        <EmptyState
          icon="people"
          title="No contacts yet"
          message="Inspectors appear once one is assigned, along with other contractors on this job."
        />
      )}
      {Object.entries(ROLE_TITLES).map(([role, title]) => {
        const roleContacts = sortedContacts.filter((contact) => contact.role === role);
        return (
          <Fragment key={role}>
            {roleContacts.length > 0 && <SectionTitle title={title} />}
            {roleContacts.map((contact) => (
              <ContactCard key={contact.id} contact={contact} {...getCardProps(contact)} />
            ))}
          </Fragment>
        );
      })}
      {permitChoices && (
        <RecipientSheet
          title="Which permit is it about?"
          threadGraphs={permitChoices}
          onSelect={openThread}
          onClose={() => setPermitChoices(null)}
        />
      )}
    </ScrollView>
  );
}
