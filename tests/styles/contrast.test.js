import { DARK_THEME, LIGHT_THEME } from "../../styles";

const MIN_CONTRAST_RATIO = 4.5;
const TINTS = ["primaryTint", "successTint", "warningTint", "dangerTint"];
const SURFACES = ["page", "card", "field"];
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...SURFACES, ...TINTS, "track"],
  textSecondary: [...SURFACES, ...TINTS, "track"],
  primary: [...SURFACES, ...TINTS],
  success: [...SURFACES, "successTint"],
  warning: [...SURFACES, "warningTint"],
  danger: [...SURFACES, ...TINTS],
  onFill: ["primaryFill", "successFill", "warningFill", "dangerFill"],
};
const TOKEN_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

/** Returns the WCAG 2 relative luminance of a "#RRGGBB" color. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["light", LIGHT_THEME],
  ["dark", DARK_THEME],
])("%s theme", (_, { colors }) => {
  test.each(TOKEN_PAIRS)("%s on %s has a contrast of at least 4.5:1", (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});

test("both themes define the same tokens", () => {
  expect(Object.keys(DARK_THEME.colors)).toEqual(Object.keys(LIGHT_THEME.colors));
});
