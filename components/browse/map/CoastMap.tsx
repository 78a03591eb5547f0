import Constants from "expo-constants";
import { Platform, StyleSheet } from "react-native";
import MapView, { Marker } from "react-native-maps";
import { usePalette } from "@/hooks/theme";
import { DrawnMap } from "./DrawnMap";
import { pinLabel, type MapProps } from "./pins";

const sanDiego = { latitude: 32.92, longitude: -117.27, latitudeDelta: 0.75, longitudeDelta: 0.4 };

function PhoneMap({ beaches, selectedId, onSelect }: MapProps) {
  const palette = usePalette();
  return (
    <MapView
      initialRegion={sanDiego}
      toolbarEnabled={false}
      pitchEnabled={false}
      style={styles.map}
    >
      {beaches.map((beach) => (
        <Marker
          // Android does not repaint a pin whose colour changes.
          key={`${beach.id}/${Platform.OS === "android" && beach.id === selectedId}`}
          coordinate={{ latitude: beach.lat, longitude: beach.lng }}
          accessibilityLabel={pinLabel(beach)}
          title={beach.name}
          titleVisibility="adaptive"
          pinColor={beach.id === selectedId ? palette.alertFill : palette.gold}
          onPress={() => onSelect(beach.id)}
        />
      ))}
    </MapView>
  );
}

/** Android's map crashes without a Google key. */
const hasMap = Platform.OS === "ios" || Constants.expoConfig?.extra?.hasAndroidMapKey === true;

export const CoastMap = hasMap ? PhoneMap : DrawnMap;

const styles = StyleSheet.create({ map: { flex: 1 } });
