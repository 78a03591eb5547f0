const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const prettier = require("eslint-config-prettier");

// Each layer may import only those after it.
const appLayers = ["navigation", "screens", "components", "hooks", "stores", "services"];
const appLeaves = ["constants", "types", "utils"];
const tests = ["**/*.test.{ts,tsx}", "**/testing/**"];

const folders = (names) => ({
  group: names.map((name) => `@/${name}/*`),
  message: "Imports run one way. See docs/architecture.md.",
});
const climbing = { group: ["../*"], message: "Reach other folders through @/." };
const wireTypesOnly = {
  group: ["zod", "@/domain/wire", "@/domain/wire/*"],
  allowTypeImports: true,
  message: "Import wire types only: zod is too large for the app's bundle.",
};
const forbid = (folder, ...patterns) => ({
  files: [`${folder}/**/*.{ts,tsx,mts}`],
  ignores: tests,
  rules: {
    "@typescript-eslint/no-restricted-imports": ["error", { patterns: [climbing, ...patterns] }],
  },
});

module.exports = defineConfig([
  { ignores: ["dist", ".data", ".expo", "test-results", "playwright-report"] },
  // Expo's TypeScript block names .ts and .tsx only.
  expo.map((block) =>
    block.files?.includes("**/*.tsx") ? { ...block, files: [...block.files, "**/*.mts"] } : block,
  ),
  prettier,
  {
    files: ["**/*.{ts,tsx,mts}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      // A schema and the type that it gives share a name.
      "@typescript-eslint/no-redeclare": "off",
      // tsc checks these, and these rules parse every imported package to do the same.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  ...appLayers.map((layer, index) =>
    forbid(layer, folders([...appLayers.slice(0, index), "server"]), wireTypesOnly),
  ),
  ...appLeaves.map((leaf) => forbid(leaf, folders([...appLayers, "server"]), wireTypesOnly)),
  forbid("server", folders([...appLayers, ...appLeaves])),
  forbid("domain", folders([...appLayers, ...appLeaves, "server"]), {
    group: ["node:*", "react", "react-native", "expo*"],
    message: "domain/ is pure: no I/O and no React.",
  }),
  {
    files: ["{domain,server}/**/*.ts"],
    ignores: [...tests, "server/clock.ts", "server/demo/clock.ts"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: "Take the time from the injected clock.",
        },
      ],
    },
  },
]);
