import { expect, test } from "vitest";
import { satisfies } from "./install.mjs";

const wanted = {
  "": { version: "0.1.0" },
  "node_modules/express": { version: "5.3.0" },
  "node_modules/expo": { version: "57.0.34", dev: true },
  "node_modules/fsevents": { version: "2.3.3", optional: true },
};
const express = { "node_modules/express": { version: "5.3.0" } };

test("an install is enough without another platform's optional packages", () => {
  expect(satisfies({ ...express, "node_modules/expo": { version: "57.0.34" } }, wanted)).toBe(true);
});

test("it is stale with an older version, or without the build tools", () => {
  expect(satisfies({ ...express, "node_modules/expo": { version: "57.0.1" } }, wanted)).toBe(false);
  expect(satisfies(express, wanted)).toBe(false);
});
