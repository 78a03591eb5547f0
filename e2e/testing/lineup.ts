import { spawn } from "node:child_process";
import { once } from "node:events";
import { resolve } from "node:path";
import { clientFor } from "@/server/testing/client";

const builtCommand = resolve("dist/server/cli.mjs");

/** Starts the built `lineup` command with only these settings, so that none leak in from the shell. */
function launch(args, settings, { command = builtCommand, cwd = undefined } = {}) {
  const child = spawn(process.execPath, [command, ...args], {
    cwd,
    env: { PATH: process.env.PATH, ...settings },
    stdio: ["ignore", "pipe", "pipe"],
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text));
  const killWithUs = () => child.kill("SIGKILL");
  process.once("exit", killWithUs);
  const ended = once(child, "close").then(([code]) => {
    process.off("exit", killWithUs);
    return code;
  });
  return { child, ended, output: () => output };
}

/** Runs a command to its end, and gives `{code, output}`. */
export async function runLineup(args, settings = {}, options = undefined) {
  const { ended, output } = launch(args, settings, options);
  return { code: await ended, output: output() };
}

/** Starts `demo` or `serve` on a free port, and gives an API client for it once it listens. */
export async function startLineup(args, settings = {}, options = undefined) {
  const { child, ended, output } = launch(args, { PORT: "0", ...settings }, options);
  const url = await new Promise((resolve, reject) => {
    child.stdout.on("data", () => {
      const found = /(?:running|listening) at (http:\/\/[\d.]+:\d+)/.exec(output());
      if (found) resolve(found[1]);
    });
    ended.then(() => reject(new Error(`lineup ${args[0]} did not start:\n${output()}`)));
  });
  return {
    ...clientFor(url),
    url,
    port: new URL(url).port,
    pid: child.pid,
    output,
    /** Sends a signal, and gives the exit code. */
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return ended;
    },
  };
}
