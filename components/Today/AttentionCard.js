import { memo } from "react";

import { useAttentionActions } from "../../hooks/useAttentionActions";
import FieldError from "../Form/FieldError";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import IconCircle from "../ui/IconCircle";
import ActionCard from "./ActionCard";

const KIND_ICONS = {
  refused: { icon: "alert-circle", tone: "danger" },
  cancelled: { icon: "ban", tone: "danger" },
  draft: { icon: "create", tone: "warning" },
  partial: { icon: "remove-circle", tone: "warning" },
  unsent: { icon: "cloud-upload", tone: "warning" },
  failed: { icon: "close-circle", tone: "danger" },
  linkExpired: { icon: "unlink", tone: "danger" },
  overdue: { icon: "time", tone: "warning" },
  expiring: { icon: "hourglass", tone: "warning" },
};

const ACTION_BUTTONS = {
  reinspect: { label: "Request re-inspection", icon: "refresh" },
  rebook: { label: "Request again", icon: "refresh" },
  edit: { label: "Edit request", icon: "create-outline" },
  send: { label: "Send now", icon: "cloud-upload-outline" },
  call: { label: "Call agency", icon: "call-outline" },
  book: { label: "Request inspection", icon: "add" },
  relink: { label: "Re-link agency", icon: "link" },
  open: { label: "See details" },
};

/** One AttentionItem with the button for its next action. */
function AttentionCard({ item }) {
  const { openItem, runAction, isPending, errorMessage } = useAttentionActions(item);
  const { title, subtitle, message } = item;
  const { label, icon } = ACTION_BUTTONS[item.action];
  const { tone } = KIND_ICONS[item.kind];

  const action = (
    <>
      <Button
        variant="secondary"
        label={label}
        icon={icon}
        accessibilityLabel={`${label}, ${subtitle}`}
        isLoading={isPending}
        onPress={runAction}
      />
      <FieldError message={errorMessage} />
    </>
  );

  return (
    <ActionCard
      accessibilityLabel={`${title}, ${subtitle}, ${message}`}
      tone={tone}
      leading={<IconCircle {...KIND_ICONS[item.kind]} size={48} hasBorder />}
      action={action}
      onPress={openItem}
    >
      <AppText variant="heading">{title}</AppText>
      <AppText variant="bodySmall">{subtitle}</AppText>
      <AppText variant="caption" color={tone} numberOfLines={4}>
        {message}
      </AppText>
    </ActionCard>
  );
}

export default memo(AttentionCard);
