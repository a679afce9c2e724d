import LinkedAgencyList from "../components/Agency/LinkedAgencyList";
import NotificationSettings from "../components/Settings/NotificationSettings";
import ProfileCard from "../components/Settings/ProfileCard";
import AppText from "../components/ui/AppText";
import Button from "../components/ui/Button";
import DetailHeader from "../components/ui/DetailHeader";
import Notice from "../components/ui/Notice";
import OfflineBanner from "../components/ui/OfflineBanner";
import Screen from "../components/ui/Screen";
import SectionTitle from "../components/ui/SectionTitle";
import SkeletonList from "../components/ui/SkeletonList";
import { ROUTES } from "../constants/routes";
import { useAccountActions } from "../hooks/useAccountActions";
import { useCurrentUser } from "../hooks/useCurrentUser";

export default function SettingsScreen({ navigation }) {
  const user = useCurrentUser();
  const account = useAccountActions();

  const header = (
    <>
      <DetailHeader title="Settings" />
      <OfflineBanner />
    </>
  );

  return (
    <Screen isScrollable header={header}>
      {user ? <ProfileCard user={user} /> : <SkeletonList label="Loading profile" count={1} />}
      <LinkedAgencyList />
      <Button
        variant="secondary"
        icon="add"
        label="Link an agency"
        onPress={() => navigation.navigate(ROUTES.LINK_AGENCIES)}
      />
      {user && <NotificationSettings user={user} />}
      <SectionTitle title="Account" />
      {account.errorMessage && <Notice tone="danger" message={account.errorMessage} />}
      <Button
        variant="secondary"
        icon="log-out-outline"
        label="Sign out"
        isLoading={account.isSigningOut}
        onPress={account.confirmSignOut}
      />
      <Button
        variant="dangerLink"
        label="Delete account"
        isLoading={account.isDeleting}
        onPress={account.confirmDeletion}
      />
      <AppText variant="caption" color="textSecondary" selectable>
        Site locations and drive times use data © OpenStreetMap contributors, under the Open
        Database License: openstreetmap.org/copyright
      </AppText>
    </Screen>
  );
}
