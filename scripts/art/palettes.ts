export interface Palette {
  /** From the zenith down to the horizon. */
  sky: string[];
  /** From the deepest water up to a backlit lip. */
  water: string[];
  sun: string;
  cloud: string;
  foam: string;
  sand: string;
  /** Silhouettes and shadows. */
  ink: string;
  /** How far figures sink into silhouette, from 0 to 1. */
  backlight: number;
}

function palette(sky: string, water: string, accents: string, backlight: number): Palette {
  const [sun, cloud, foam, sand, ink] = accents.split(" ") as [
    string,
    string,
    string,
    string,
    string,
  ];
  return { sky: sky.split(" "), water: water.split(" "), sun, cloud, foam, sand, ink, backlight };
}

export const palettes = {
  dawn: palette(
    "#5d7fb8 #b5a5cf #f7b7b0 #ffe2b8",
    "#16305a #245b86 #4c9bb0 #b4e6d8",
    "#fff6dc #ffd9cf #fff3ee #e8c0a8 #1c2244",
    0.45,
  ),
  morning: palette(
    "#58aed0 #9ad4dc #dcefdc #fdf3cf",
    "#06394a #0b6a70 #27a58f #b5edb8",
    "#fffdf0 #ffffff #fbfff6 #f0d9a8 #0d2c38",
    0.08,
  ),
  midday: palette(
    "#1673c4 #3ba0e0 #8fd3ee #e0f6f4",
    "#053a6b #0673a0 #12b5c0 #9af2df",
    "#fffbe2 #ffffff #ffffff #f6e0b4 #0b2545",
    0,
  ),
  golden: palette(
    "#d9713c #f09a45 #fbc560 #ffe9a6",
    "#0b2f3a #14595c #3c947c #e6dc84",
    "#fffbe0 #ffe3a3 #fff4d6 #e2a866 #231a1e",
    0.62,
  ),
  sunset: palette(
    "#472a6b #b8406e #f4704f #ffc46b",
    "#1b1740 #3b2c68 #93497e #ffa578",
    "#fff0bd #ff9d7a #ffe0cf #c47a68 #170f2b",
    0.88,
  ),
  dusk: palette(
    "#111b47 #33397e #8a5c9e #f5a08c",
    "#0a1233 #1a2f66 #3a64a3 #9cc0e0",
    "#ffe9cf #c987a8 #e4e2f7 #6f6089 #0a0c22",
    0.85,
  ),
  marine: palette(
    "#8ba3ad #b2c3c4 #d6ddd5 #f1eedf",
    "#1d3a42 #38646a #6a9c94 #c5e0cb",
    "#fffdf3 #eef1ea #fafcf7 #cfc3a9 #1a2a30",
    0.12,
  ),
  ember: palette(
    "#a82a2e #de4b2f #f58238 #fdc35c",
    "#1c1526 #45233a #a4443c #ffb15e",
    "#fff2c2 #ffb066 #ffe6c4 #c06a40 #1a0e17",
    0.92,
  ),
  peach: palette(
    "#2f8f9d #8cc2b4 #f8d5a8 #fba77c",
    "#0c3547 #136374 #37a3a0 #c8f0cf",
    "#fff5d9 #ffe7cf #fff8ea #efc294 #15283a",
    0.25,
  ),
} satisfies Record<string, Palette>;

export type Light = keyof typeof palettes;

/** Colours that stand out against both water and foam. */
export const BRIGHTS = ["#f4553d", "#ffc43d", "#f27ba0", "#ff9f1c"];
export const BOARD_COLOURS = ["#f4553d", "#ffc43d", "#fff4dc", "#ff8f6b", "#f27ba0", "#ff9f1c"];
export const TRIM_COLOURS = ["#12415c", "#0f8b8d", "#fffaf0", "#c9362b"];
export const SKIN_TONES = ["#f3c9a5", "#e2a97e", "#c98b5e", "#a5683f", "#7a4a2c", "#5a3622"];
