import { spawn } from "node:child_process";
import { once } from "node:events";
import { buildAll, cliFile } from "./lib/build.mjs";
import { commandOf, main, root, stopWithParent } from "./lib/run.mjs";

/** Starts a program that ends when this script does, and that ends this script when it does. */
function companion(args, options) {
  const child = spawn(process.execPath, args, { cwd: root, ...options });
  child.on("exit", (code) => process.exit(code ?? 1));
  process.on("exit", () => child.kill());
  return child;
}

/** Gives the demo's port once it listens. */
async function startDemo() {
  const { stdout } = companion([cliFile, "demo", "--lan"], {
    stdio: ["ignore", "pipe", "inherit"],
  });
  stdout.pipe(process.stdout);
  for (;;) {
    const [text] = await once(stdout, "data");
    const port = /running at http:\S+:(\d+)/.exec(text)?.[1];
    if (port) return port;
  }
}

await main(async () => {
  stopWithParent();
  await buildAll();
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => process.exit(0));
  const port = await startDemo();
  console.log("Put the phone on this computer's Wi-Fi, then scan the QR code below.\n");
  companion([commandOf("expo"), "start", ...process.argv.slice(2)], {
    stdio: "inherit",
    env: { EXPO_NO_TELEMETRY: "1", ...process.env, EXPO_PUBLIC_API_PORT: port },
  });
});
