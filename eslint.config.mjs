import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import tseslint from "typescript-eslint";

const source = ["apps/*/{src,dev}/**/*.{ts,tsx}", "packages/*/src/**/*.ts", "bench/**/*.ts"];

const noStandIns = { group: ["**/dev/**", "**/test/**"], message: "The product never imports dev or test code." };
const noDatabase = { group: ["drizzle-orm", "drizzle-orm/*", "pg"], message: "SQL belongs in db and repositories." };
const noHttp = { group: ["express", "**/routes/**", "**/db/**"], message: "Services know neither HTTP nor SQL." };
const noServices = { group: ["**/services/**", "**/routes/**"], message: "Imports run from routes down to db." };
const noFeatureInsides = {
  regex: "^@/features/[^/]+/(?!routes$)",
  message: "Use another feature through its index.ts, and your own by a relative path.",
};
const noScreens = { group: ["@/features/*", "@/components/*"], message: "Imports run from screens down to services." };

const forbid = (files, ...patterns) => ({
  files,
  rules: { "no-restricted-imports": ["error", { patterns: [noStandIns, ...patterns] }] },
});

export default defineConfig(
  globalIgnores(["**/dist/", "**/dist-phones/", "**/.expo/", "test-results/", "playwright-report/"]),
  expo,
  {
    settings: {
      "import/resolver": { typescript: { project: "apps/mobile/tsconfig.json" } },
      "import/ignore": ["node_modules"],
    },
    rules: {
      eqeqeq: "error",
      // The compiler checks these four, and much faster.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      ...Object.assign({}, ...tseslint.configs.recommended.map((config) => config.rules)),
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
    },
  },
  {
    files: source,
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true, allowUnsafeDynamicCyclicDependency: true }],
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  // The benchmark's packages are installed only when it is run or type-checked.
  { files: ["bench/**"], rules: { "import/no-unresolved": "off" } },
  forbid(["packages/*/src/**", "apps/api/src/**"], noDatabase),
  forbid(["apps/api/src/services/**"], noDatabase, noHttp),
  forbid(["apps/api/src/{db,repositories}/**"], noServices),
  forbid(["apps/mobile/src/**"], noFeatureInsides),
  forbid(["apps/mobile/src/{services,store,platform}/**"], noScreens),
);
