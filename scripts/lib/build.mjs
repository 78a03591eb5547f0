import { chmod, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { filesIn, fingerprint, keepFresh } from "./fresh.mjs";
import { installPackages } from "./install.mjs";
import { quietly, root, step, tool } from "./run.mjs";

const SHARED = ["domain", "package-lock.json", "tsconfig.json", "scripts/lib/build.mjs"];
const SERVER = [...SHARED, "server", "package.json"];
const APP = [
  ...SHARED,
  ...["App.tsx", "index.js", "app.json", "app.config.ts", "babel.config.js", "metro.config.js"],
  ...["navigation", "screens", "components", "hooks", "stores", "services"],
  ...["constants", "types", "utils", "assets", "public"],
];

export const cliFile = join(root, "dist/server/cli.mjs");

/** Expo needs neither the network nor an account to make bundles. */
export const expoExport = (platform, folder) =>
  tool("expo", ["export", "--platform", platform, "--output-dir", folder, "--no-bytecode"], {
    ...quietly,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", NODE_ENV: "production" },
  });

async function bundleServer() {
  const { build } = await import("esbuild");
  await rm(join(root, "dist/server"), { recursive: true, force: true });
  await build({
    absWorkingDir: root,
    entryPoints: { cli: "server/cli.ts", worker: "server/media/worker.ts" },
    outdir: "dist/server",
    outExtension: { ".js": ".mjs" },
    bundle: true,
    splitting: true,
    packages: "external",
    platform: "node",
    format: "esm",
    target: "node20",
    logLevel: "error",
  });
  await chmod(cliFile, 0o755);
}

async function compress(file) {
  const content = await readFile(file);
  // The two highest levels take five times as long, to save a twentieth.
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

async function bundleWebApp() {
  await expoExport("web", "dist/web");
  const files = filesIn(join(root, "dist/web"));
  await Promise.all(files.filter((file) => /\.(js|css|ttf|ico)$/.test(file)).map(compress));
}

export const buildServer = () =>
  keepFresh("dist/server", fingerprint(SERVER), () => step("Building the server", bundleServer));

const buildWebApp = () =>
  keepFresh("dist/web", fingerprint(APP), () => step("Building the web app", bundleWebApp));

export async function buildAll() {
  await installPackages();
  await buildServer();
  await buildWebApp();
}
