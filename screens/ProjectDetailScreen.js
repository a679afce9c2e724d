import { useEffect, useState } from "react";

import ContactsSection from "../components/ProjectDetail/ContactsSection";
import InspectionsSection from "../components/ProjectDetail/InspectionsSection";
import MessagesSection from "../components/ProjectDetail/MessagesSection";
import NicknameSheet from "../components/ProjectDetail/NicknameSheet";
import OverviewSection from "../components/ProjectDetail/OverviewSection";
import PermitsSection from "../components/ProjectDetail/PermitsSection";
import ProjectFooter from "../components/ProjectDetail/ProjectFooter";
import SectionBar from "../components/ProjectDetail/SectionBar";
import SectionPager from "../components/ProjectDetail/SectionPager";
import DetailHeader from "../components/ui/DetailHeader";
import EditRefusalBanner from "../components/ui/EditRefusalBanner";
import IconButton from "../components/ui/IconButton";
import MissingRecord from "../components/ui/MissingRecord";
import OfflineBanner from "../components/ui/OfflineBanner";
import Screen from "../components/ui/Screen";
import { ROUTES } from "../constants/routes";
import { useProjectDetail } from "../hooks/useProjectDetail";
import { getProjectTitle, PROJECT_STATUS_LABELS } from "../utils/projectSummary";

/** The section route param is the key of the section on screen; it defaults to the first. */
export default function ProjectDetailScreen({ navigation, route }) {
  const { projectId, section } = route.params;
  const { projectGraph, contacts, threadSummaries, writableGraphs, unreadCount, saveNickname } =
    useProjectDetail(projectId);
  const [isEditingNickname, setIsEditingNickname] = useState(false);

  // Since iOS 26 a right swipe anywhere goes back, which would take that gesture from the pager.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  if (!projectGraph) {
    return <MissingRecord title="Project" noun="project" />;
  }

  const { project, agency } = projectGraph;
  const openPermit = (permitId) => navigation.navigate(ROUTES.PERMIT_HISTORY, { permitId });
  const sections = [
    {
      key: "overview",
      label: "Overview",
      content: <OverviewSection projectGraph={projectGraph} />,
    },
    {
      key: "permits",
      label: "Permits",
      content: <PermitsSection projectGraph={projectGraph} onOpenPermit={openPermit} />,
    },
    {
      key: "inspections",
      label: "Inspections",
      content: <InspectionsSection projectGraph={projectGraph} />,
    },
    {
      key: "contacts",
      label: "Contacts",
      content: (
        <ContactsSection contacts={contacts} agency={agency} writableGraphs={writableGraphs} />
      ),
    },
    {
      key: "messages",
      label: "Messages",
      unreadCount,
      content: (
        <MessagesSection threadSummaries={threadSummaries} writableGraphs={writableGraphs} />
      ),
    },
  ];
  const selection = {
    sections,
    selectedIndex: Math.max(
      0,
      sections.findIndex(({ key }) => key === section),
    ),
    onSelect: (index) => navigation.setParams({ section: sections[index].key }),
  };

  const header = (
    <DetailHeader
      title={getProjectTitle(project)}
      subtitle={`${agency.name} · ${PROJECT_STATUS_LABELS[project.status]}`}
      action={
        <IconButton
          icon="pencil"
          label="Edit nickname"
          onPress={() => setIsEditingNickname(true)}
        />
      }
    >
      <SectionBar {...selection} />
    </DetailHeader>
  );
  const footer = (
    <ProjectFooter
      projectGraph={projectGraph}
      onRequest={() => navigation.navigate(ROUTES.REQUEST_INSPECTION, { projectId })}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <OfflineBanner />
      <EditRefusalBanner entityId={projectId} />
      <SectionPager {...selection} />
      {isEditingNickname && (
        <NicknameSheet
          nickname={project.nickname}
          onSave={saveNickname}
          onClose={() => setIsEditingNickname(false)}
        />
      )}
    </Screen>
  );
}
