/** The angles of a limb's upper and lower parts: 0° hangs down, 90° points forwards. */
export type Limb = readonly [upper: number, lower: number];

export interface Pose {
  /** Degrees forwards of upright, at the hips and at the chest. */
  lean: readonly [hips: number, chest: number];
  arms: readonly [far: Limb, near: Limb];
  legs: readonly [far: Limb, near: Limb];
}

type Four = [number, number, number, number];
const pair = ([a, b, c, d]: Four) =>
  [
    [a, b],
    [c, d],
  ] as const;
const pose = (lean: Pose["lean"], arms: Four, legs: Four): Pose => ({
  lean,
  arms: pair(arms),
  legs: pair(legs),
});

export const poses = {
  crouch: pose([34, 52], [72, 98, -84, -66], [76, 2, 32, -70]),
  trim: pose([16, 28], [58, 84, -52, -22], [46, 6, 2, -46]),
  carve: pose([26, 40], [48, 78, -105, -135], [58, 22, 28, -58]),
  air: pose([36, 56], [24, 6, -118, -150], [88, 4, 46, -68]),
  noseride: pose([-10, -16], [142, 172, -38, -20], [16, -12, 4, -22]),
  firstWave: pose([12, 16], [82, 104, -74, -98], [42, 8, -16, -36]),
  cheer: pose([0, -3], [138, 166, -136, -164], [9, 3, -9, -3]),
  point: pose([0, -2], [104, 110, -32, 36], [8, 2, -7, -4]),
  walk: pose([3, 4], [-18, -4, 6, 32], [22, 8, -8, -30]),
  stand: pose([-1, -1], [10, 16, -12, 4], [6, 1, -6, -3]),
  shoot: pose([10, 18], [62, 116, 34, 138], [18, 2, -10, -16]),
  sit: pose([0, 10], [18, 48, -6, 42], [72, 0, 62, -8]),
  dive: pose([96, 104], [58, 92, 36, 84], [-84, -92, -112, -150]),
} satisfies Record<string, Pose>;
