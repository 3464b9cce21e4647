import { defineConfig, globalIgnores } from "eslint/config"
import expo from "eslint-config-expo/flat.js"
import typescript from "typescript-eslint"

const TEST_FILES = ["**/*.test.*", "**/test/**"]

/** Forbids product code in `files` to import from dev/ or from `directories`. */
function restrictImports(files, directories = [], packages = []) {
  const patterns = [
    {
      regex: `^(@|\\.\\.?)/(.*/)?(${["dev", "test", ...directories].join("|")})/`,
      message: "Imports point one way; see docs/architecture.md.",
    },
    ...packages.map((regex) => ({
      regex,
      message: "This layer does not use this package.",
    })),
  ]
  return {
    files,
    ignores: [...TEST_FILES, "*/dev/**"],
    rules: { "no-restricted-imports": ["error", { patterns }] },
  }
}

export default defineConfig([
  globalIgnores([
    "**/dist",
    "**/.expo",
    "**/.preview",
    "**/*.generated.ts",
    "frontend/android",
    "frontend/ios",
    "test-results",
  ]),
  {
    files: ["frontend/**"],
    extends: [expo],
    // tsc checks imports, and these rules parse every imported package.
    rules: {
      "import/default": "off",
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["frontend/**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  { ignores: ["frontend/**"], extends: [typescript.configs.recommended] },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      eqeqeq: "error",
      "max-lines": ["error", 300],
      "@typescript-eslint/ban-ts-comment": "error",
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },

  // Jest and Chromium have these, and Hermes on the phone does not.
  {
    files: ["frontend/**/*.{ts,tsx}", "backend/src/rules/**"],
    ignores: [...TEST_FILES, "frontend/dev/**", "frontend/benchmarks/**"],
    rules: {
      "no-restricted-globals": [
        "error",
        "Buffer",
        "crypto",
        "document",
        "localStorage",
        "location",
        "navigator",
        "window",
      ],
      "no-restricted-properties": [
        "error",
        ...["fromAsync", "groupBy", "throwIfAborted", "toSorted"].map(
          (property) => ({ property }),
        ),
        ...[
          "DisplayNames",
          "ListFormat",
          "Locale",
          "RelativeTimeFormat",
          "Segmenter",
        ].map((property) => ({ object: "Intl", property })),
        { object: "Response", property: "json" },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[regex.flags=/v/]",
          message: "Hermes lacks the v flag.",
        },
        {
          selector:
            "NewExpression[callee.name='TextDecoder'][arguments.length>0]",
          message: "Expo's TextDecoder reads only UTF-8.",
        },
      ],
    },
  },

  restrictImports(["frontend/*.{ts,tsx}"]),
  restrictImports(["frontend/*/**"], ["backend"]),
  restrictImports(
    ["frontend/{components,providers}/**"],
    ["backend", "screens"],
  ),
  restrictImports(["frontend/{services,store}/**"], ["backend", "screens"]),
  restrictImports(
    ["frontend/lib/**"],
    ["backend", "screens", "components", "providers", "store"],
  ),

  restrictImports(["backend/src/**"]),
  restrictImports(["backend/src/routes/**"], ["repositories", "gateways"]),
  restrictImports(["backend/src/controllers/**"], ["routes"]),
  restrictImports(["backend/src/services/**"], ["routes", "controllers"]),
  restrictImports(
    ["backend/src/lib/**"],
    ["controllers", "services", "repositories"],
  ),
  restrictImports(
    ["backend/src/{repositories,gateways,schemas}/**"],
    ["routes", "controllers"],
  ),
  // The app bundles rules/, so it depends on nothing else in the server.
  restrictImports(["backend/src/rules/**"], [], ["^(\\.\\./|node:|zod)"]),
])
