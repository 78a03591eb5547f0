import { palettes, type Light } from "../palettes";
import { place, Sheet, SIDE } from "../svg";
import * as beach from "./beach";
import { cliffs, palms, pier, underPier, walk } from "./coast";
import * as riding from "./riding";
import * as water from "./water";

export const scenes = { ...riding, ...water, ...beach, cliffs, palms, pier, underPier, walk };

export type Scene = keyof typeof scenes;

/** One frame of a scene. The seed decides its details and which way it faces. */
export function drawScene(
  scene: Scene,
  light: Light,
  seed: string,
  pixels: number,
  seconds = 0,
): Buffer {
  const sheet = new Sheet(seed, palettes[light], seconds);
  const mirror = sheet.random.pick([true, false]);
  return sheet.toSvg(place({ at: [mirror ? SIDE : 0, 0], mirror }, scenes[scene](sheet)), pixels);
}
