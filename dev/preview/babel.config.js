// JSX goes through this package's jsx-runtime.js, which applies the fontScale parameter.
module.exports = {
  presets: [["babel-preset-expo", { jsxImportSource: "greentag-dev-preview" }]],
};
