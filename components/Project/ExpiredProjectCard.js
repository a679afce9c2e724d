import { memo } from "react";
import { View } from "react-native";

import { useAgencyLinking } from "../../hooks/useAgencyLinking";
import { createThemedStyles } from "../../styles";
import { getProjectCaption } from "../../utils/projectLabels";
import FieldError from "../Form/FieldError";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Touchable from "../ui/Touchable";

/** Grayed row of a project whose agency link has expired. onPress gets the project id. */
function ExpiredProjectCard({ summary, onPress }) {
  const styles = useStyles();
  const { linkAgency, isLinking, errorMessage } = useAgencyLinking();
  const { project, agency, title, subtitle } = summary;
  const caption = [subtitle, getProjectCaption(summary)].filter(Boolean).join(" · ");

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${title}, ${caption}, agency link expired`}
          onPress={() => onPress(project.id)}
          style={styles.identity}
        >
          <AppText variant="heading" color="textSecondary">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        </Touchable>
        <Button
          variant="link"
          label="Re-link agency"
          accessibilityLabel={`Re-link agency, ${agency.name}`}
          isLoading={isLinking}
          onPress={() => linkAgency(agency.id)}
        />
      </View>
      <FieldError message={errorMessage} />
    </Card>
  );
}

export default memo(ExpiredProjectCard);

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: {
    paddingVertical: spacing.md,
    borderStyle: "dashed",
    borderColor: colors.inputBorder,
    backgroundColor: colors.page,
  },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.md },
  identity: { flexGrow: 1, flexBasis: 180, justifyContent: "center" },
}));
