import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { space, type Palette } from "@/constants/theme";
import { usePalette } from "@/hooks/theme";
import { Tap } from "./Tap";

const outline =
  "M12 2l3.09 6.26L22 9.27l-5 4.87 1.18 6.88L12 17.77l-6.18 3.25L7 14.14 2 9.27l6.91-1.01z";
const scale = [1, 2, 3, 4, 5];

interface StarProps {
  size?: number;
  filled?: boolean;
  color?: keyof Palette;
}

/** Feather's star, which its font cannot fill. */
export function Star({ size = 14, filled = true, color = "gold" }: StarProps) {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={outline}
        fill={filled ? palette[color] : "none"}
        stroke={filled ? palette[color] : palette.muted}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

interface Props {
  value: number;
  size?: number;
  /** Turns the stars into an input. */
  onChange?: (stars: number) => void;
}

export function Stars({ value, size, onChange }: Props) {
  if (!onChange) {
    return (
      <View accessible role="img" aria-label={`${value} out of 5 stars`} style={styles.row}>
        {scale.map((star) => (
          <Star key={star} size={size} filled={star <= Math.round(value)} />
        ))}
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label="Rating" style={styles.row}>
      {scale.map((star) => (
        <Tap
          key={star}
          role="radio"
          aria-checked={star === value}
          aria-label={star === 1 ? "1 star" : `${star} stars`}
          onPress={() => onChange(star)}
          style={styles.target}
        >
          <Star size={size ?? 40} filled={star <= value} />
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 2 },
  target: { padding: space.xs },
});
