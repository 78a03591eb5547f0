import { Random } from "@/server/demo/random";
import { lerp, points, type Point } from "./geometry";
import type { Palette } from "./palettes";

/** Every picture is drawn on a square of this many units. */
export const SIDE = 1000;
const FILTER_MARGIN = 70;

export type Markup = string | Markup[];

const flatten = (markup: Markup): string =>
  typeof markup === "string" ? markup : markup.map(flatten).join("");

export const shape = (outline: string, fill: string, opacity = 1) =>
  `<path d="${outline}" fill="${fill}" opacity="${opacity}"/>`;

export const line = (course: string, colour: string, width: number, opacity = 1) =>
  `<path d="${course}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" opacity="${opacity}"/>`;

export const oval = ([x, y]: Point, rx: number, ry: number, fill: string, opacity = 1) =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}" fill-opacity="${opacity}"/>`;

export const disc = (at: Point, radius: number, fill: string, opacity = 1) =>
  oval(at, radius, radius, fill, opacity);

export const box = ([x, y]: Point, width: number, height: number, fill: string, opacity = 1) =>
  shape(`M${x} ${y}h${width}v${height}h${-width}Z`, fill, opacity);

export const faded = (opacity: number, content: Markup) =>
  `<g opacity="${opacity}">${flatten(content)}</g>`;

export interface Placement {
  at: Point;
  scale?: number;
  turn?: number;
  mirror?: boolean;
}

export const place = ({ at, scale = 1, turn = 0, mirror }: Placement, content: Markup) =>
  `<g transform="translate(${at[0]} ${at[1]}) rotate(${turn}) scale(${mirror ? -scale : scale} ${scale})">${flatten(content)}</g>`;

/** The content upside down about a waterline. */
export const reflected = (waterline: number, content: Markup) =>
  `<g transform="translate(0 ${waterline * 1.8}) scale(1 -0.8)">${flatten(content)}</g>`;

export function mix(from: string, to: string, share: number): string {
  const channel = (colour: string, at: number) => parseInt(colour.slice(at, at + 2), 16);
  const blend = (at: number) =>
    Math.round(lerp(channel(from, at), channel(to, at), share))
      .toString(16)
      .padStart(2, "0");
  return `#${[1, 3, 5].map(blend).join("")}`;
}

/** The colour at `share` of the way through a run of colours. */
export function ramp(colours: readonly string[], share: number): string {
  const position = Math.min(Math.max(share, 0), 0.9999) * (colours.length - 1);
  const index = Math.floor(position);
  return mix(colours[index]!, colours[index + 1]!, position - index);
}

const stops = (colours: readonly string[]) =>
  colours
    .map(
      (colour, index) => `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`,
    )
    .join("");

/** One picture in the making: its light, its chance and, in a clip, the seconds gone by. */
export class Sheet {
  readonly random: Random;
  private readonly definitions: string[] = [];

  constructor(
    seed: string,
    readonly light: Palette,
    readonly seconds = 0,
  ) {
    this.random = new Random(seed);
  }

  /** Swings between -1 and 1 as a clip plays, each call on a phase of its own. */
  sway(speed: number): number {
    return Math.sin(this.random.between(0, 7) + this.seconds * speed);
  }

  /** Runs from 0 to 1 and starts again, each call on a phase of its own. */
  cycle(speed: number): number {
    return (this.random.between(0, 1) + this.seconds * speed) % 1;
  }

  gradient(colours: readonly string[], [x1, y1]: Point, [x2, y2]: Point): string {
    return this.define(
      "linearGradient",
      `gradientUnits="userSpaceOnUse" x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}"`,
      stops(colours),
    );
  }

  vertical(colours: readonly string[], top: number, bottom: number): string {
    return this.gradient(colours, [0, top], [0, bottom]);
  }

  glow(at: Point, radius: number, colour: string, opacity: number): string {
    const fill = this.define(
      "radialGradient",
      "",
      stops(["ff", "99", "44", "14", "00"].map((alpha) => colour + alpha)),
    );
    return disc(at, radius, fill, opacity);
  }

  clipped(outline: string, content: Markup): string {
    return `<g clip-path="${this.define("clipPath", "", `<path d="${outline}"/>`)}">${flatten(content)}</g>`;
  }

  /** Shows the content where the mask is white. */
  masked(mask: Markup, content: Markup): string {
    return `<g mask="${this.define("mask", "", flatten(mask))}">${flatten(content)}</g>`;
  }

  blurred(radius: number, content: Markup): string {
    return this.filtered(`<feGaussianBlur stdDeviation="${radius}"/>`, content);
  }

  /** Bends outlines as moving water does. It is slow, so give `corners` that hold the content. */
  rippled(frequency: string, strength: number, content: Markup, corners?: Point[]): string {
    const noise = `<feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="2" seed="${Math.round(this.random.between(0, 99))}"/>`;
    return this.filtered(
      `${noise}<feDisplacementMap in="SourceGraphic" scale="${strength}" xChannelSelector="R" yChannelSelector="G"/>`,
      content,
      corners,
    );
  }

  toSvg(content: Markup, pixels: number): Buffer {
    const frame = `xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${SIDE} ${SIDE}"`;
    return Buffer.from(
      `<svg ${frame}><defs>${this.definitions.join("")}</defs>${flatten(content)}</svg>`,
    );
  }

  private filtered(effects: string, content: Markup, corners = points("0,0 1000,1000")): string {
    const [xs, ys] = [corners.map(([x]) => x), corners.map(([, y]) => y)];
    const [x, y] = [Math.min(...xs) - FILTER_MARGIN, Math.min(...ys) - FILTER_MARGIN];
    const size = `width="${Math.max(...xs) + FILTER_MARGIN - x}" height="${Math.max(...ys) + FILTER_MARGIN - y}"`;
    const region = `filterUnits="userSpaceOnUse" x="${x}" y="${y}" ${size} color-interpolation-filters="sRGB"`;
    return `<g filter="${this.define("filter", region, effects)}">${flatten(content)}</g>`;
  }

  private define(tag: string, attributes: string, content: string): string {
    const id = `d${this.definitions.length}`;
    this.definitions.push(`<${tag} id="${id}" ${attributes}>${content}</${tag}>`);
    return `url(#${id})`;
  }
}
