import { spawn } from "node:child_process";
import { once } from "node:events";
import { accessSync, constants, readFileSync } from "node:fs";
import { delimiter, join, resolve } from "node:path";
import { fileURLToPath } from "node:url";

export const root = resolve(fileURLToPath(new URL("../..", import.meta.url)));

/** Runs a program to its end, in the project's folder. Throws if it fails. */
export async function run(program, args, { env, ...options } = {}) {
  const child = spawn(program, args, {
    cwd: root,
    stdio: ["ignore", "inherit", "inherit"],
    env: { ...process.env, ...env },
    ...options,
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream?.on("data", (text) => (output += text));
  const [code] = await once(child, "close");
  if (code !== 0) throw new Error(`${output}Failed: ${[program, ...args].join(" ")}`);
  return output;
}

/** Keeps a program's output back, unless it fails. */
export const quietly = { stdio: ["ignore", "pipe", "pipe"] };

export const readJson = (path) => JSON.parse(readFileSync(resolve(root, path), "utf8"));

/** The script behind an installed package's command. */
export function commandOf(name) {
  const { bin } = readJson(`node_modules/${name}/package.json`);
  return join(root, "node_modules", name, typeof bin === "string" ? bin : Object.values(bin)[0]);
}

export const tool = (name, args, options) =>
  run(process.execPath, [commandOf(name), ...args], options);

/** Says what is happening, that it is still going, and how long it took. */
export async function step(title, work) {
  const started = Date.now();
  const elapsed = () => `${Math.round((Date.now() - started) / 1000)} s`;
  console.error(`${title}…`);
  const ticker = setInterval(() => console.error(`  still going, ${elapsed()}`), 20_000);
  try {
    await work();
    console.error(`  done in ${elapsed()}`);
  } finally {
    clearInterval(ticker);
  }
}

/** The first of these programs on PATH, or else in one of the further folders. */
export function findProgram(names, furtherFolders = []) {
  const folders = [...(process.env.PATH ?? "").split(delimiter), ...furtherFolders];
  return names.flatMap((name) => folders.map((folder) => join(folder, name))).find(canRun);
}

function canRun(file) {
  try {
    accessSync(file, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

/** Runs a script's work, and reports a failure as its message alone. */
export const main = (work) =>
  work().catch((error) => {
    console.error(`\n${error.message}`);
    process.exit(1);
  });

/** npm passes a signal to the shell that it ran us in, which dies without passing it on. */
export function stopWithParent() {
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(watch);
    process.kill(process.pid, "SIGTERM");
  }, 200).unref();
}
