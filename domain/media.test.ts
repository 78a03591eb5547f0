import { expect, test } from "vitest";
import { brokenMediaLimit } from "./media";

const MIB = 1024 * 1024;

test.each([
  [{ kind: "photo" }, null],
  [{ kind: "photo", bytes: 0 }, "empty_file"],
  [{ kind: "photo", bytes: 15 * MIB, pixels: 120e6 }, null],
  [{ kind: "photo", bytes: 15 * MIB + 1 }, "photo_too_large"],
  [{ kind: "photo", pixels: 120e6 + 1 }, "too_many_pixels"],
  [{ kind: "video", bytes: 200 * MIB, durationMs: 180_000 }, null],
  [{ kind: "video", durationMs: 180_040 }, null],
  [{ kind: "video", durationMs: 181_000 }, "video_too_long"],
  [{ kind: "video", bytes: 200 * MIB + 1, durationMs: 1000 }, "video_too_large"],
] as const)("%j gives %s", (measures, expected) => {
  expect(brokenMediaLimit(measures)).toBe(expected);
});
