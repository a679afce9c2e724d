import { Fragment, jsx as createElement, jsxs as createStaticElement } from "react/jsx-runtime";

import { scaleTextProps } from "./fakes/fakeFontScale";

export { Fragment };
export const jsx = (type, props, key) => createElement(type, scaleTextProps(type, props), key);
export const jsxs = (type, props, key) =>
  createStaticElement(type, scaleTextProps(type, props), key);
