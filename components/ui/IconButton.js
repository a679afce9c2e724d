import { createThemedStyles, DISABLED_STYLE } from "../../styles";
import Icon from "./Icon";
import Touchable from "./Touchable";

const ICON_COLORS = { plain: "primary", muted: "textSecondary", tinted: "text", filled: "onFill" };

/** Round button. label is spoken, not shown. variant: "plain", "muted", "tinted" or "filled". */
export default function IconButton({
  icon,
  label,
  variant = "plain",
  size = 22,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      style={[styles.button, styles[variant], isDisabled && DISABLED_STYLE, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={size} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
  tinted: { backgroundColor: colors.field },
  filled: { backgroundColor: colors.primaryFill },
}));
