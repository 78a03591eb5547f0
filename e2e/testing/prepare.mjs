import { buildAll } from "../../scripts/lib/build.mjs";
import { findChromium } from "../../scripts/lib/chromium.mjs";

/** Runs once before the browser tests, whose workers inherit its environment. */
export default async function prepare() {
  await buildAll();
  const chromium = findChromium();
  if (chromium) process.env.CHROMIUM_PATH = chromium;
}
