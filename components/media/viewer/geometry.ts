export interface Size {
  width: number;
  height: number;
}

/** The largest size with the shape of `content` that fits in `stage`. */
export function fitted(content: Size, stage: Size): Size {
  const scale = Math.min(stage.width / content.width, stage.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}

/** Limits a centred picture's shift along one axis, so that its edge never leaves the stage's. */
export function keptOnStage(shift: number, length: number, stageLength: number): number {
  "worklet";
  const slack = Math.max(0, (length - stageLength) / 2);
  return Math.min(slack, Math.max(-slack, shift));
}

/** Where a drag would come to rest: a quick flick counts for as much as a long pull. */
export function projected(distance: number, velocity: number): number {
  "worklet";
  return distance + velocity * 0.2;
}
