import { useDispatch, useSelector } from "react-redux";

import { selectProjectContacts } from "../context/store/selectors/projects";
import { selectUserId } from "../context/store/selectors/session";
import {
  selectProjectThreadSummaries,
  selectProjectWritableThreadGraphs,
} from "../context/store/selectors/threadSummaries";
import { setProjectNickname } from "../context/store/thunks/projects";
import { useProjectGraph } from "./useProjectGraph";

/** Returns all that Project Detail shows. projectGraph is undefined if the project is not cached. */
export function useProjectDetail(projectId) {
  const dispatch = useDispatch();
  const projectGraph = useProjectGraph(projectId);
  const userId = useSelector(selectUserId);
  const contacts = useSelector((state) => selectProjectContacts(state, projectId));
  const threadSummaries = useSelector((state) => selectProjectThreadSummaries(state, projectId));
  const writableGraphs = useSelector((state) =>
    selectProjectWritableThreadGraphs(state, projectId),
  );

  return {
    projectGraph,
    contacts: contacts.filter((contact) => contact.userId !== userId),
    threadSummaries,
    writableGraphs,
    unreadCount: threadSummaries.reduce((total, { unreadCount }) => total + unreadCount, 0),
    saveNickname: (nickname) => dispatch(setProjectNickname({ projectId, nickname })),
  };
}
