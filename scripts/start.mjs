import { pathToFileURL } from "node:url";
import { buildAll, cliFile } from "./lib/build.mjs";
import { main, stopWithParent } from "./lib/run.mjs";

await main(async () => {
  stopWithParent();
  await buildAll();
  // The server runs in this process, so that whatever stops this script stops the server too.
  process.argv = [process.execPath, cliFile, "demo", ...process.argv.slice(2)];
  await import(pathToFileURL(cliFile).href);
});
