import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { mark } from "@/constants/mark";
import { palettes } from "@/constants/theme";
import { makeStyles } from "@/hooks/theme";

const { gold } = palettes.dark;

/** The app's icon. */
export function Mark() {
  return (
    <View aria-hidden style={useStyles().tile}>
      <Svg width={66} height={66} viewBox="0 0 100 100">
        <Path d={mark.sun} fill={gold} />
        <Path
          d={mark.swell}
          fill="none"
          stroke={gold}
          strokeWidth={mark.swellWidth}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  tile: { padding: 7, borderRadius: 20, backgroundColor: palette.onGold },
}));
