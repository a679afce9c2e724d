import { useRef } from "react";
import { ScrollView } from "react-native";

import AgencyLinkNotice from "../components/Agency/AgencyLinkNotice";
import Composer from "../components/Message/Composer";
import MessageList from "../components/Message/MessageList";
import MessagingOffFooter from "../components/Message/MessagingOffFooter";
import DetailHeader from "../components/ui/DetailHeader";
import EmptyState from "../components/ui/EmptyState";
import Footer from "../components/ui/Footer";
import IconButton from "../components/ui/IconButton";
import MissingRecord from "../components/ui/MissingRecord";
import Notice from "../components/ui/Notice";
import OfflineBanner from "../components/ui/OfflineBanner";
import Screen from "../components/ui/Screen";
import { useIsKeyboardVisible } from "../hooks/useIsKeyboardVisible";
import { usePhoneCall } from "../hooks/usePhoneCall";
import { useThread } from "../hooks/useThread";
import { LIST_CONTENT_STYLE } from "../styles";
import { needsRelink } from "../utils/agencyLinkStatus";
import { getProjectTitle } from "../utils/projectSummary";
import { getContactPhone, ROLE_LABELS } from "../utils/threads";

export default function ThreadScreen({ route }) {
  const { threadId } = route.params;
  const { threadGraph, messages, isWritable, link, errorMessage, retrySend, confirmDeletion } =
    useThread(threadId);
  const callPhone = usePhoneCall();
  const isKeyboardVisible = useIsKeyboardVisible();
  const listRef = useRef(null);

  if (!threadGraph) {
    return <MissingRecord title="Messages" noun="conversation" />;
  }

  const { agency, recipient, project, permit } = threadGraph;
  const isInspector = recipient.role === "inspector";
  // On a small phone the keyboard leaves no room for both the notice and the messages.
  const isRecordNoticeShown = isInspector && !(isKeyboardVisible && messages.length > 0);
  const phone = getContactPhone(recipient, agency);

  function renderFooter() {
    if (!isWritable) {
      return <MessagingOffFooter agency={agency} />;
    }
    if (needsRelink(link)) {
      return (
        <Footer>
          <AgencyLinkNotice agency={agency} link={link} isFixed />
        </Footer>
      );
    }
    const scrollToNewest = () => listRef.current?.scrollToOffset({ offset: 0 });
    // The key keeps one thread's draft from following the screen to another thread.
    return <Composer key={threadId} threadId={threadId} onSend={scrollToNewest} />;
  }

  const header = (
    <DetailHeader
      title={recipient.name}
      subtitle={`${ROLE_LABELS[recipient.role]} · ${getProjectTitle(project)}`}
      action={
        phone ? (
          <IconButton
            icon="call-outline"
            label={`Call ${recipient.phone ? recipient.name : agency.name}`}
            onPress={() => callPhone(phone)}
          />
        ) : null
      }
    />
  );

  return (
    <Screen header={header} footer={renderFooter()}>
      <OfflineBanner />
      {isRecordNoticeShown && (
        <Notice
          isFullWidth
          title={permit?.number}
          message="Messages here go on the permit record."
        />
      )}
      {errorMessage && <Notice isFullWidth tone="danger" message={errorMessage} />}
      {messages.length > 0 ? (
        <MessageList
          key={threadId}
          ref={listRef}
          messages={messages}
          threadGraph={threadGraph}
          onRetry={retrySend}
          onDiscard={confirmDeletion}
        />
      ) : (
        <ScrollView contentContainerStyle={LIST_CONTENT_STYLE}>
          <EmptyState
            icon="chatbubbles"
            title="No messages yet"
            message={isWritable ? `Send ${recipient.name} a question or a site photo.` : null}
          />
        </ScrollView>
      )}
    </Screen>
  );
}
