const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/*.test.ts?(x)"],
  setupFiles: [
    "react-native-gesture-handler/jestSetup",
    "<rootDir>/test/support/setup.ts",
  ],
  // The tests talk to a real server, so axios needs its build for Node.
  moduleNameMapper: { "^axios$": require.resolve("axios") },
  transformIgnorePatterns: [
    "/node_modules/(?!(.*react-native|expo|@expo|@react-navigation|standard-navigation|p-limit|yocto-queue|uqr|otpauth|@shopify|@formatjs))",
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
});

module.exports = {
  projects: ["ios", "android"].map(project),
  testTimeout: 300_000,
  maxWorkers: require("../testkit/workers").WORKERS,
};
