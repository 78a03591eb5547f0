/* eslint no-empty-pattern: ["warn", { allowObjectPatternsAsParameters: true }] -- Playwright requires the pattern */
import { test as base, expect } from "@playwright/test";
import { DEMO_START, startDemo } from "./demo";

export { expect };

/** What the app keeps in a browser once this person has signed in. */
async function signedInStorage(origin, user) {
  const localStorage = [
    { name: "lineup.token", value: user.token },
    { name: "lineup.me", value: JSON.stringify(await user.get("/me")) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

function watchForFaults(context, faults) {
  context.on("weberror", (fault) => faults.push(fault.error().stack ?? String(fault.error())));
  context.on("console", (message) => {
    if (message.text().includes("Content Security Policy")) faults.push(message.text());
  });
}

export const test = base.extend({
  /** `test.use({ seed: "sample", now: "2027-08-04 07:00" })` chooses the data and the clock. */
  seed: ["none", { option: true }],
  now: [DEMO_START, { option: true }],

  /** This test's own server, with the API clients of server/testing/client.ts. */
  demo: [
    async ({ seed, now }, provide, testInfo) => {
      const demo = await startDemo({ seed, now });
      await provide(demo);
      await demo.close();
      if (testInfo.status !== testInfo.expectedStatus) {
        await testInfo.attach("server log", { body: demo.output() });
      }
    },
    { timeout: 240_000 },
  ],

  baseURL: ({ demo }, provide) => provide(demo.url),

  /** Uncaught errors and blocked loads, on any of the test's pages. One fails the test. */
  pageFaults: async ({}, provide) => {
    const faults = [];
    await provide(faults);
    expect(faults, "errors in the page").toEqual([]);
  },

  context: async ({ context, pageFaults }, provide) => {
    watchForFaults(context, pageFaults);
    await provide(context);
  },

  /** `openAs(user, path, contextOptions?)` gives a page on that person's own device, signed in. */
  openAs: async ({ browser, baseURL, pageFaults }, provide) => {
    const contexts = [];
    await provide(async (user, path = "/", options = {}) => {
      const origin = options.baseURL ?? baseURL;
      const storageState = user ? await signedInStorage(origin, user) : undefined;
      const context = await browser.newContext({ baseURL, storageState, ...options });
      contexts.push(context);
      watchForFaults(context, pageFaults);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
