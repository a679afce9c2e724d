const FIELD_SEPARATOR = "|";
// Spaces, ASCII and general punctuation, and the accents that NFD splits from their letters.
const IGNORED_CHARACTERS = /[\s!-/:-@[-`{-~\u0300-\u036f\u2010-\u2027]/g;

function normalizeText(text) {
  return text.toLowerCase().normalize("NFD").replace(IGNORED_CHARACTERS, "");
}

/** Returns the searchKey of an item with the given field values. Null values are skipped. */
export function createSearchKey(values) {
  return values.filter(Boolean).map(normalizeText).join(FIELD_SEPARATOR);
}

/**
 * Returns the items whose searchKey contains searchText, ignoring case, spaces, accents and
 * punctuation. When none contains it as a phrase, returns those that contain each of its words.
 */
export function searchItems(items, searchText) {
  const phrase = normalizeText(searchText);
  if (!phrase) return items;

  const phraseMatches = items.filter(({ searchKey }) => searchKey.includes(phrase));
  if (phraseMatches.length > 0) return phraseMatches;

  const words = searchText.split(/\s+/).map(normalizeText);
  return items.filter(({ searchKey }) => words.every((word) => searchKey.includes(word)));
}
