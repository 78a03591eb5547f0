import type { ConfigContext } from "expo/config";

// Android's map crashes without a Google key, so without one the app draws its own coastline.
const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_KEY;

export default ({ config }: ConfigContext) => ({
  ...config,
  plugins: [...(config.plugins ?? []), ["react-native-maps", { androidGoogleMapsApiKey }]],
  extra: { hasAndroidMapKey: Boolean(androidGoogleMapsApiKey) },
});
