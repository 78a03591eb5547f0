// Browsers move for the keyboard themselves. Leaving the library out keeps Reanimated off the web.
export { Fragment as KeyboardProvider } from "react";
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from "react-native";
