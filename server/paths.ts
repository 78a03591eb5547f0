import { createRequire } from "node:module";
import { dirname, join } from "node:path";

/** The package's own folder, whether this runs from source or from the bundle in dist/. */
export const packageRoot = dirname(
  createRequire(import.meta.url).resolve("lineup-surf/package.json"),
);

export const migrationsFolder = join(packageRoot, "server/db/migrations");
