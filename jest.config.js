/** Packages that ship only ES modules or untransformed React Native source. */
const ES_MODULE_PACKAGES = ["typegpu", "tsover-runtime", "uuid"];
const REACT_NATIVE_PACKAGES = [
  "@?react-native[^/]*",
  "@react-navigation",
  "lucide-react-native",
  "gifted-charts-core",
  "standard-navigation",
];

const ignoreAllExcept = (packageNames) => [`node_modules/(?!(${packageNames.join("|")})/)`];

const sharedConfig = {
  roots: [
    "<rootDir>/src",
    "<rootDir>/test",
    "<rootDir>/dev",
    "<rootDir>/bench",
    "<rootDir>/scripts",
  ],
  modulePathIgnorePatterns: ["<rootDir>/bench/node_modules"],
  testEnvironment: "<rootDir>/test/jest/environment.js",
  transform: {
    // Converting only the module syntax is several times faster than the app's Babel configuration.
    [`node_modules/(${ES_MODULE_PACKAGES.join("|")})/`]: [
      "babel-jest",
      {
        configFile: false,
        plugins: [
          "@babel/plugin-transform-export-namespace-from",
          "@babel/plugin-transform-modules-commonjs",
        ],
      },
    ],
    "\\.(m?js|tsx?)$": "babel-jest",
  },
  transformIgnorePatterns: ignoreAllExcept(ES_MODULE_PACKAGES),
  // The package has only an "import" export, which Jest's CommonJS resolver does not match.
  moduleNameMapper: { "^tsover-runtime$": "<rootDir>/node_modules/tsover-runtime/dist/index.js" },
};

module.exports = {
  globalSetup: "<rootDir>/test/jest/global-setup.js",
  // A software GPU driver takes seconds to compile a shader, and a first run transforms lazily
  // required modules inside a test.
  testTimeout: 180_000,
  projects: [
    {
      ...sharedConfig,
      displayName: "core",
      testMatch: ["**/*.test.ts", "!**/*.tools.test.ts", "!**/src/platform/**"],
    },
    {
      ...sharedConfig,
      displayName: "react-native",
      preset: "@react-native/jest-preset",
      testMatch: ["**/*.test.tsx", "**/src/platform/**/*.test.ts"],
      testEnvironmentOptions: { customExportConditions: ["require", "react-native"] },
      resolver: "<rootDir>/test/jest/resolver.js",
      setupFilesAfterEnv: ["<rootDir>/test/jest/react-native-setup.js"],
      transformIgnorePatterns: ignoreAllExcept([...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES]),
    },
    { ...sharedConfig, displayName: "tools", testMatch: ["**/*.tools.test.ts"] },
  ],
};
