const PLATFORMS = ["ios", "android"];

// Packages that ship untranspiled modules under the "react-native" export condition.
const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@reduxjs/toolkit",
  "immer",
  "react-redux",
];

function createProject(platform, options) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/tests"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/setupJest.js"],
    // The react-native build of axios needs XMLHttpRequest, which Jest lacks.
    moduleNameMapper: { "^axios$": require.resolve("axios") },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`,
      "/node_modules/@react-native/babel-preset/",
    ],
    ...options,
  };
}

const unitProjects = PLATFORMS.map((platform) =>
  createProject(platform, {
    displayName: platform,
    testMatch: ["<rootDir>/tests/**/*.test.js"],
    testPathIgnorePatterns: ["<rootDir>/tests/(acceptance|browser|faults)/"],
  }),
);

// Jest runs a globalSetup that several projects share once, so both platforms use one stack.
const acceptanceProjects = PLATFORMS.map((platform) =>
  createProject(platform, {
    displayName: `acceptance-${platform}`,
    testMatch: ["<rootDir>/tests/acceptance/**/*.test.js"],
    // That file renders no app, so one platform is enough.
    testPathIgnorePatterns: platform === "ios" ? [] : ["agencyRoundTrip"],
    globalSetup: "<rootDir>/tests/support/stack/globalSetup.js",
    globalTeardown: "<rootDir>/tests/support/stack/globalTeardown.js",
  }),
);

const browserProject = {
  displayName: "browser",
  roots: ["<rootDir>/tests/browser"],
  transform: {},
};

module.exports = { projects: [...unitProjects, ...acceptanceProjects, browserProject] };
