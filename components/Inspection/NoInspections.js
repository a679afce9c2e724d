import { useNavigation } from "@react-navigation/native";

import { ROUTES } from "../../constants/routes";
import EmptyState from "../ui/EmptyState";
import FirstLoadState from "../ui/FirstLoadState";

const EMPTY_LISTS = {
  upcoming: {
    icon: "calendar",
    title: "Nothing coming up",
    message: "Open a project and request an inspection. It shows up here.",
  },
  completed: {
    icon: "checkmark-done",
    title: "No results yet",
    message: "Results show up here as inspectors post them.",
  },
  cancelled: { icon: "ban", title: "Nothing cancelled" },
};

/** Says why the list named listName has no rows. onClearFilters is set while a filter is on. */
export default function NoInspections({ listName, hasAgencies, syncStatus, onClearFilters }) {
  const navigation = useNavigation();

  if (syncStatus.isFirstLoad) return <FirstLoadState noun="inspections" syncStatus={syncStatus} />;
  if (!hasAgencies) {
    return (
      <EmptyState
        icon="clipboard"
        title="No inspections yet"
        message="Link a city or county to see and book its inspections."
        actionLabel="Link an agency"
        onAction={() => navigation.navigate(ROUTES.LINK_AGENCIES)}
      />
    );
  }
  if (onClearFilters) {
    return (
      <EmptyState
        icon="search"
        title="No inspections match"
        message="Try another agency or a wider range of dates."
        actionLabel="Clear filters"
        onAction={onClearFilters}
      />
    );
  }
  return (
    <EmptyState
      {...EMPTY_LISTS[listName]}
      actionLabel={listName === "upcoming" ? "Choose a project" : undefined}
      onAction={() => navigation.navigate(ROUTES.PROJECTS)}
    />
  );
}
