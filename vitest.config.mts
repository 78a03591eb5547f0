import { defineConfig } from "vitest/config";

const project = (name: string, include: string, globalSetup?: string) => ({
  extends: true as const,
  test: { name, include: [include], globalSetup },
});

export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      project("domain", "{domain,scripts}/**/*.test.ts"),
      project("server", "server/**/*.test.ts", "server/testing/templates.ts"),
      project("system", "e2e/system/*.test.ts", "e2e/testing/prepareSystem.mjs"),
      project("package", "e2e/package.test.ts"),
    ],
  },
});
