import eslint from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";
import { layerRule } from "./scripts/eslint/layer-rule.mjs";

const TEST_FILES = ["**/__tests__/**", "test/**", "e2e/**"];

const NATIVE_IO_IMPORTS = {
  message: "Only src/platform reaches native I/O; use Services.",
  allowTypeImports: true,
  group: [
    "@dr.pogodin/react-native-fs",
    "@react-native-async-storage/*",
    "@react-native-clipboard/*",
    "@react-native-documents/*",
    "@shopify/react-native-skia",
    "react-native-blob-util",
    "react-native-device-info",
    "react-native-quick-crypto",
    "react-native-share",
    "react-native-webgpu",
  ],
};
const NODE_IMPORTS = { regex: "^node:", message: "Node modules do not exist on the phone." };
const REACT_IMPORTS = {
  regex: "^(@?react($|[-/])|zustand$)",
  message: "src/core runs without React.",
};

const restrictGlobals = (message, names) => names.map((name) => ({ name, message }));

const RESTRICTED_GLOBALS = [
  ...restrictGlobals("The app makes no network calls.", [
    "EventSource",
    "fetch",
    "WebSocket",
    "XMLHttpRequest",
  ]),
  ...restrictGlobals("The phone has no DOM.", [
    "document",
    "indexedDB",
    "localStorage",
    "location",
    "sessionStorage",
    "window",
  ]),
  ...restrictGlobals("Hermes lacks this global.", [
    "Atomics",
    "Buffer",
    "CompressionStream",
    "DecompressionStream",
    "Float16Array",
    "SharedArrayBuffer",
    "WebAssembly",
    "Worker",
  ]),
];
const METHODS_MISSING_IN_HERMES = [
  "fromBase64",
  "toBase64",
  "toSorted",
  "transfer",
  "transferToFixedLength",
];

export default defineConfig(
  globalIgnores([
    "android",
    "cpp",
    "coverage",
    "dist",
    "ios",
    "screenshots",
    "test-results",
    "training",
    "vendor",
  ]),
  eslint.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    rules: {
      eqeqeq: "error",
      "max-lines": ["error", 300],
      "no-warning-comments": "error",
      "object-shorthand": "error",
      "prefer-const": "error",
    },
  },
  { files: ["**/*.{js,mjs}"], languageOptions: { globals: globals.node } },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescript.configs.recommended],
    plugins: { "react-hooks": reactHooks },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "react-hooks/exhaustive-deps": "error",
      "react-hooks/rules-of-hooks": "error",
    },
  },
  {
    files: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": "off",
      "@typescript-eslint/no-require-imports": "off",
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    plugins: { lamina: { rules: { layers: layerRule } } },
    rules: {
      "lamina/layers": "error",
      // A log line could carry a patient's name or a file name.
      "no-console": "error",
      "no-restricted-globals": ["error", ...RESTRICTED_GLOBALS],
      "no-restricted-imports": ["error", { patterns: [NODE_IMPORTS, NATIVE_IO_IMPORTS] }],
      "no-restricted-syntax": [
        "error",
        {
          selector: `CallExpression[callee.property.name=/^(${METHODS_MISSING_IN_HERMES.join("|")})$/]`,
          message: "Hermes lacks this method.",
        },
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: "The preview's differences belong in dev/.",
        },
      ],
    },
  },
  {
    files: ["src/core/**/*.ts"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [NODE_IMPORTS, NATIVE_IO_IMPORTS, REACT_IMPORTS] },
      ],
    },
  },
  {
    files: ["src/platform/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [NODE_IMPORTS] }] },
  },
);
