// A zone with daylight saving, whatever the machine has. A test cannot set it from inside its sandbox.
process.env.TZ = "America/New_York";

const untranspiled = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "(jest-)?expo",
  "@expo",
  "@formatjs",
  "@mdi",
  "@shopify/flash-list",
  "toastify-react-native",
  "gifted-charts-core",
  "standard-navigation",
  "color",
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
  transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join("|")})`, "/node_modules/@react-native/babel-preset/"],
});

module.exports = { projects: [project("ios"), project("android")], testTimeout: 60_000 };
