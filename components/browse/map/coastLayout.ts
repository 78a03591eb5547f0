import coastline from "@/assets/coastline.json";
import type { Beach } from "@/domain/wire/beaches";

export const LABEL_HEIGHT = 44;
export const LABEL_WIDTH = 168;
/** How far the chart is turned clockwise from north-up, so that the coast runs down a phone. */
export const TURN_DEGREES = 24;

const LABEL_PITCH = LABEL_HEIGHT + 4;
const PIXELS_PER_KM = 19;
const KM_PER_DEGREE = { lat: 110.9, lng: 93.4 };
const MARGIN = { top: 72, side: 24, label: 12 };

const [west = 0, south = 0, east = 0, north = 0] = coastline.bbox;
const turn = (TURN_DEGREES * Math.PI) / 180;
const clamp = (value: number, low: number, high: number) => Math.min(high, Math.max(low, value));

/** Kilometres across and down the turned chart. */
function turned(lng: number, lat: number) {
  const x = (lng - west) * KM_PER_DEGREE.lng;
  const y = (north - lat) * KM_PER_DEGREE.lat;
  return { x: x * Math.cos(turn) - y * Math.sin(turn), y: x * Math.sin(turn) + y * Math.cos(turn) };
}

/** Moves ascending positions as little as possible while putting `pitch` between neighbours. */
export function spread(wanted: number[], pitch: number) {
  const runs: { start: number; count: number }[] = [];
  for (const position of wanted) {
    let run = { start: position, count: 1 };
    for (
      let last = runs.at(-1);
      last && last.start + last.count * pitch > run.start;
      last = runs.at(-1)
    ) {
      runs.pop();
      const count = last.count + run.count;
      const pull = last.start * last.count + (run.start - last.count * pitch) * run.count;
      run = { start: pull / count, count };
    }
    runs.push(run);
  }
  return runs.flatMap(({ start, count }) =>
    Array.from({ length: count }, (_, index) => start + index * pitch),
  );
}

/** Places the land, each beach's dot, and beside it a label that overlaps no other. */
export function layOutCoast(beaches: Beach[], width: number) {
  const spots = beaches
    .map((beach) => ({
      beach,
      ...turned(clamp(beach.lng, west, east), clamp(beach.lat, south, north)),
    }))
    .sort((a, b) => a.y - b.y);
  const left = Math.min(...spots.map((spot) => spot.x));
  const across = Math.max(...spots.map((spot) => spot.x)) - left;
  const labelLeft = width - LABEL_WIDTH - MARGIN.label;
  // A narrow screen squeezes the coast sideways, to keep it clear of the labels.
  const room = labelLeft - 2 * MARGIN.side;
  const xScale = Math.min(PIXELS_PER_KM, room / across);
  const xShift = MARGIN.side + room - across * xScale;

  const labelYs = spread(
    spots.map((spot) => spot.y * PIXELS_PER_KM),
    LABEL_PITCH,
  );
  const yShift = MARGIN.top - (labelYs[0] ?? 0);
  const place = ({ x, y }: { x: number; y: number }) => ({
    x: xShift + (x - left) * xScale,
    y: yShift + y * PIXELS_PER_KM,
  });

  // The data stops at its box. Pushing the box's inland corners away keeps that edge out of sight.
  const outline = (ring: number[][]) =>
    ring.map(([lng = 0, lat = 0]) => {
      const { x, y } = place(
        lng === east ? turned(lng + 2, lat === north ? lat + 2 : lat - 2) : turned(lng, lat),
      );
      return `${x.toFixed(1)} ${y.toFixed(1)}`;
    });

  return {
    labelLeft,
    height: (labelYs.at(-1) ?? 0) + yShift + MARGIN.top,
    land: coastline.geometry.coordinates
      .flat()
      .map((ring) => `M${outline(ring).join("L")}Z`)
      .join(""),
    pins: spots.map((spot, index) => ({
      beach: spot.beach,
      ...place(spot),
      labelY: (labelYs[index] ?? 0) + yShift,
    })),
  };
}

export const coastCredit = coastline.properties.attribution;
