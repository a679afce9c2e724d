import { Fragment, jsxDEV as createElement } from "react/jsx-dev-runtime";

import { scaleTextProps } from "./fakes/fakeFontScale";

export { Fragment };
export const jsxDEV = (type, props, ...debugArguments) =>
  createElement(type, scaleTextProps(type, props), ...debugArguments);
