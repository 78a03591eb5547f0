import { boardFromSide } from "./boards";
import { between, step, stroke, type Point } from "./geometry";
import { SKIN_TONES } from "./palettes";
import type { Limb, Pose } from "./poses";
import { disc, mix, oval, place, shape, type Markup, type Placement, type Sheet } from "./svg";

const WETSUIT = "#14202e";
const HAIR_COLOURS = ["#2a1a14", "#4a2c1a", "#b9803c", "#17120f"];

function bone(from: Point, to: Point, widths: number[], colour: string): Markup {
  return [
    disc(from, widths[0]!, colour),
    shape(stroke([from, to], widths), colour),
    disc(to, widths.at(-1)!, colour),
  ];
}

/** A person about 100 units tall facing right, with the lower foot at the origin's height. */
export function figure(sheet: Sheet, { lean, arms, legs }: Pose, top = WETSUIT): Markup {
  const { random, light } = sheet;
  const lit = (colour: string) => mix(colour, light.ink, light.backlight);
  const [skin, hair, suit, shirt] = [
    random.pick(SKIN_TONES),
    random.pick(HAIR_COLOURS),
    WETSUIT,
    top,
  ].map(lit) as [string, string, string, string];
  const ankleFrom = (from: Point, [thigh, shin]: Limb) => step(step(from, thigh, 24), shin, 23);
  const [far, near] = legs.map((leg) => ankleFrom([0, 0], leg)) as [Point, Point];
  const hip: Point = [-(far[0] + near[0]) / 2, -Math.max(far[1], near[1]) - 3];
  const waist = step(hip, 180 - lean[0], 13);
  const shoulder = step(waist, 180 - lean[1], 15);
  const head = step(shoulder, 180 - lean[1] * 0.7 - 4, 12.5);

  const leg = (limb: Limb) => {
    const knee = step(hip, limb[0], 24);
    const ankle = ankleFrom(hip, limb);
    const toes = step(ankle, Math.abs(limb[1]) > 80 ? limb[1] : 72, 7);
    return [
      bone(ankle, toes, [2.1, 1.9, 1], skin),
      bone(hip, knee, [6.2, 5.7, 4.6, 3.5], suit),
      bone(knee, ankle, [3.4, 3.9, 2.7, 1.9], suit),
    ];
  };
  const arm = ([upper, lower]: Limb) => {
    const balance = sheet.sway(2.6) * 5;
    const elbow = step(shoulder, upper + balance, 16);
    const wrist = step(elbow, lower + balance, 14);
    return [
      bone(wrist, step(wrist, lower + 10, 5.5), [1.4, 1.9, 0.9], skin),
      bone(elbow, wrist, [2.4, 2.6, 1.9, 1.4], top === WETSUIT ? suit : skin),
      bone(shoulder, elbow, [3.9, 3.3, 2.9, 2.4], shirt),
    ];
  };
  const tress = stroke(
    [
      [-2, -4],
      [-7, -1],
      [-10, 5],
      [-16, 8 + sheet.sway(5) * 2],
    ],
    [2.6, 3.2, 2.2, 0],
  );
  return [
    arm(arms[0]),
    legs.map(leg),
    bone(shoulder, head, [2.8, 2.2, 2.3], skin),
    shape(stroke([hip, waist, shoulder], [6.3, 5.5, 6, 7.2, 6.2]), shirt),
    disc(between(waist, shoulder, 0.88), 6.5, shirt),
    disc(hip, 6.4, suit),
    place({ at: head, turn: lean[1] * 0.3 }, [
      oval([0.3, 0], 4.9, 6, skin),
      shape("M4.6 -1.5L6.3 1.6L4.6 2.4L4.2 5.6L0 5Z", skin),
      shape("M5 -2.6C6 -8.5 -5 -9.4 -5.8 -2C-6 1 -4.6 3.6 -3 4.4C-1.4 1 -1 -2.6 5 -2.6Z", hair),
      random.pick([shape(tress, hair), ""]),
    ]),
    arm(arms[1]),
  ];
}

export interface Ride extends Placement {
  pose: Pose;
  boardLength?: number;
  /** How far forwards of the board's middle the feet are. */
  stance?: number;
  top?: string;
}

export function rider(
  sheet: Sheet,
  { pose, boardLength = 104, stance = -8, top, ...placement }: Ride,
): Markup {
  return place(placement, [
    place({ at: [-stance, 1] }, boardFromSide(sheet, boardLength)),
    figure(sheet, pose, top),
  ]);
}
