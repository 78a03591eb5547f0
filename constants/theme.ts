const sameInBothSchemes = {
  onGold: "#1A1A1A",
  /** Text and icons over a picture, a scrim or a solid alert fill. */
  onPhoto: "#FFFFFF",
  goldOnPhoto: "#E5C77A",
  /** Behind full-screen pictures and clips. */
  black: "#000000",
  clear: "rgba(0, 0, 0, 0)",
  scrim: "rgba(0, 0, 0, 0.55)",
  scrimStrong: "rgba(0, 0, 0, 0.85)",
  alertFill: "#C4261D",
};

const light = {
  ...sameInBothSchemes,
  page: "#F8F8F8",
  card: "#FFFFFF",
  inset: "#F0F0F0",
  text: "#1A1A1A",
  muted: "#666666",
  border: "#E5E5E5",
  gold: "#D4A84B",
  goldText: "#856214",
  goldWash: "rgba(212, 168, 75, 0.12)",
  success: "#1B7333",
  successWash: "rgba(27, 115, 51, 0.1)",
  error: "#C4261D",
  errorWash: "rgba(196, 38, 29, 0.08)",
  sea: "#CFE3EC",
  land: "#F4EFE3",
  shore: "#B5C9D2",
  /** The hours of a schedule's day. */
  daylight: "#F0F0F0",
  night: "#B9BEC9",
};

export type Palette = typeof light;

const dark: Palette = {
  ...sameInBothSchemes,
  page: "#000000",
  card: "#1C1C1E",
  inset: "#2C2C2E",
  text: "#FFFFFF",
  muted: "#A0A0A0",
  border: "#38383A",
  gold: "#E5C77A",
  goldText: "#E5C77A",
  goldWash: "rgba(229, 199, 122, 0.15)",
  success: "#30D158",
  successWash: "rgba(48, 209, 88, 0.14)",
  error: "#FF6961",
  errorWash: "rgba(255, 105, 97, 0.12)",
  sea: "#0B1D28",
  land: "#232220",
  shore: "#3C4A52",
  daylight: "#48484A",
  night: "#08080A",
};

export const palettes = { light, dark };

export const space = { xs: 4, sm: 8, md: 16, lg: 20, xl: 24, xxl: 32, huge: 48 } as const;

export const radius = { xs: 4, sm: 8, card: 12, panel: 16, full: 999 } as const;

export const size = {
  /** The height of buttons and inputs. */
  control: 50,
  /** The smallest thing that a thumb is asked to hit. */
  target: 44,
  /** The app's greatest width in a wide window. */
  column: 560,
} as const;

export const pressedOpacity = 0.7;
export const disabledOpacity = 0.45;
