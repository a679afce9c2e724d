import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";

export const EMPTY_LIST = Object.freeze([]);

/**
 * Memoizes a pure function on the identity of its arguments, for as long as they are alive. Wrap a
 * per-row derivation in it, so that a changed row recomputes only its own result.
 */
export const memoizeByReference = weakMapMemoize;

/**
 * createSelector for a selector without parameters that returns an array or object: it returns its
 * previous result when the new one has the same elements.
 */
export const createStableSelector = (inputSelectors, combine) =>
  createSelector(inputSelectors, combine, {
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  });

/** Returns `rows` as an object keyed by `row[key]`. */
export function indexBy(rows, key = "id") {
  return Object.fromEntries(rows.map((row) => [row[key], row]));
}

/** Returns `rows` as arrays keyed by `row[key]`. */
export function groupBy(rows, key) {
  const groups = {};
  for (const row of rows) {
    (groups[row[key]] ??= []).push(row);
  }
  return groups;
}
