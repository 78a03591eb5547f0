import { buildAll } from "./lib/build.mjs";
import { main, root } from "./lib/run.mjs";

// npm runs this before it packs the project or installs it from git, and both need the build.
// It also runs it after installing the packages of a checkout, which does not.
const command = process.env.npm_command;
const project = process.env.npm_config_local_prefix;
const packing = command === "pack" || command === "publish" || project !== root;

if (packing) await main(buildAll);
