// `npm run icons` draws the app's icons from the mark.
import sharp from "sharp";
import { mark } from "@/constants/mark";
import { palettes } from "@/constants/theme";

const { gold, black, onPhoto } = palettes.dark;

interface Drawing {
  pixels: number;
  /** The mark's share of the picture's width. */
  share: number;
  ink?: string;
  /** The corner radius of a black ground, in hundredths. Without it the ground is clear. */
  corner?: number;
}

function draw({ pixels, share, ink = gold, corner }: Drawing) {
  const margin = 50 * (1 - share);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
    ${corner === undefined ? "" : `<rect width="100" height="100" rx="${corner}" fill="${black}"/>`}
    <g transform="translate(${margin} ${margin}) scale(${share})">
      <path d="${mark.sun}" fill="${ink}"/>
      <path d="${mark.swell}" fill="none" stroke="${ink}" stroke-width="${mark.swellWidth}" stroke-linecap="round"/>
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).png();
}

void Promise.all([
  draw({ pixels: 1024, share: 0.82, corner: 0 }).removeAlpha().toFile("assets/icon.png"),
  draw({ pixels: 1024, share: 0.58 }).toFile("assets/mark.png"),
  draw({ pixels: 96, share: 0.92, corner: 22 }).toFile("assets/favicon.png"),
  draw({ pixels: 96, share: 1, ink: onPhoto }).toFile("assets/notification.png"),
]);
