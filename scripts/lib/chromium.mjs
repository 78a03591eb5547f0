import { findProgram } from "./run.mjs";

/** The browser that CHROMIUM_PATH names, or one that is installed. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH ||
  findProgram(
    ["chromium", "chromium-browser", "google-chrome", "Google Chrome"],
    ["/Applications/Google Chrome.app/Contents/MacOS"],
  );
