const appFolders = ["navigation", "screens", "components", "hooks", "stores", "services", "utils"];

/** Packages that ship code for a bundler, which Node cannot run as it is. */
const compiled =
  "react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|thumbhash";

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: [...appFolders, "testing", "domain", "constants"].map((folder) => `<rootDir>/${folder}`),
  testMatch: [`<rootDir>/(${appFolders.join("|")})/**/*.test.ts?(x)`],
  setupFiles: ["<rootDir>/testing/nativeMocks.tsx"],
  setupFilesAfterEnv: ["<rootDir>/testing/setup.ts"],
  transformIgnorePatterns: [
    `/node_modules/(?!(${compiled}))`,
    "/node_modules/@react-native/babel-preset/",
  ],
});

module.exports = { projects: [project("ios"), project("android")], testTimeout: 60_000 };
