import { buildServer } from "../../scripts/lib/build.mjs";

/** Vitest runs this once before the tests that start the built command. */
export default async function prepareSystem() {
  await buildServer();
}
