import { once } from "node:events";
import { existsSync, readdirSync, realpathSync } from "node:fs";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { delimiter, dirname, join } from "node:path";
import { findProgram, quietly, run } from "./run.mjs";

const DEBIAN_HOME = "/usr/lib/postgresql";
const NOBODY = { uid: 65534, gid: 65534 };

/** The folder of PostgreSQL's programs, if it is installed. Debian keeps it off PATH. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).sort((a, b) => b - a) : [];
  const folders = versions.map((version) => join(DEBIAN_HOME, version, "bin"));
  const initdb = findProgram(["initdb"], folders);
  return initdb && dirname(realpathSync(initdb));
}

/** A PATH on which pg_dump and pg_restore are the server's own version. */
export const pathWithPostgres = () => [findPostgres(), process.env.PATH].join(delimiter);

async function freePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

/** A throwaway PostgreSQL on loopback. Unless it must be `durable`, it skips writing to disk. */
export async function startPostgres({ durable = false } = {}) {
  const programs = findPostgres();
  if (!programs) throw new Error("This needs PostgreSQL, and its initdb is not on PATH.");
  const folder = await mkdtemp(join(tmpdir(), "lineup-postgres-"));
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? NOBODY : undefined;
  if (owner) await chown(folder, owner.uid, owner.gid);
  const call = (program, ...args) =>
    run(join(programs, program), ["-D", "data", ...args], { ...quietly, ...owner, cwd: folder });

  await call(
    "initdb",
    "-U",
    "lineup",
    "--auth=trust",
    "--encoding=UTF8",
    "--locale=C",
    "--no-sync",
  );
  const port = await freePort();
  const options = [
    `-p ${port} -h 127.0.0.1 -c unix_socket_directories= -c max_connections=300`,
    durable ? "" : "-c fsync=off -c full_page_writes=off",
  ].join(" ");
  const start = () => call("pg_ctl", "start", "--wait", "-l", "log", "-o", options);
  const crash = () => call("pg_ctl", "stop", "--wait", "--mode=immediate");
  await start();

  return {
    url: `postgres://lineup@127.0.0.1:${port}/postgres`,
    start,
    crash,
    async remove() {
      if (existsSync(join(folder, "data/postmaster.pid"))) await crash();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
