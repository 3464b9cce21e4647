// expo/fetch needs a native module; this keeps the standard fetch.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1"

const ES_MODULE_PACKAGE_PREFIXES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "gifted-charts-core",
]

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/$1",
      "^@rules/(.*)$": "<rootDir>/../backend/src/rules/$1",
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGE_PREFIXES.join("|")})`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  }
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  // The default leaves one core idle, which on two cores doubles the time.
  maxWorkers: "100%",
  // The first render in a file also loads React Native's lazy modules.
  testTimeout: 60_000,
}
