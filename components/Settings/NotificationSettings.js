import { Fragment } from "react";

import { useNotificationSettings } from "../../hooks/useNotificationSettings";
import FieldError from "../Form/FieldError";
import ToggleRow from "../Form/ToggleRow";
import Card from "../ui/Card";
import Divider from "../ui/Divider";
import SectionTitle from "../ui/SectionTitle";
import NotificationPrompt from "./NotificationPrompt";

const TOGGLES = [
  { key: "results", label: "Results", description: "A result is posted or corrected" },
  { key: "schedules", label: "Dates", description: "A visit is scheduled, moved or cancelled" },
  { key: "messages", label: "Messages", description: "From inspectors and contractors" },
  { key: "problems", label: "Problems", description: "A refused request or an expired link" },
  { key: "reminders", label: "Reminders", description: "Inspection mornings and booking cutoffs" },
  { key: "email", label: "Also send by email", description: "Reaches you when the app is closed" },
];

export default function NotificationSettings({ user }) {
  const { settings, failure, saveSetting } = useNotificationSettings(user);

  return (
    <>
      <SectionTitle title="Notifications" />
      <NotificationPrompt shouldShowDenial />
      <Card>
        {TOGGLES.map(({ key, label, description }, index) => (
          <Fragment key={key}>
            {index > 0 && <Divider />}
            <ToggleRow
              label={label}
              description={description}
              isOn={settings[key]}
              onChange={(isOn) => saveSetting(key, isOn)}
            />
            {failure?.key === key && <FieldError message={failure.message} />}
          </Fragment>
        ))}
      </Card>
    </>
  );
}
