import { size } from "@/constants/theme";
import { usePalette } from "@/hooks/theme";
import { clipTime } from "@/utils/clipTime";
import type { SeekBarProps } from "./SeekBar";

export function SeekBar({ position, duration, onSeek }: SeekBarProps) {
  const accentColor = usePalette().goldOnPhoto;
  return (
    <input
      type="range"
      aria-label="Position"
      aria-valuetext={`${clipTime(position)} of ${clipTime(duration)}`}
      max={duration}
      step="any"
      value={position}
      onChange={(event) => onSeek(event.target.valueAsNumber)}
      style={{ flex: 1, minWidth: 0, height: size.target, margin: 0, accentColor }}
    />
  );
}
