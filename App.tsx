import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { Platform } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { AppFrame } from "@/components/ui/AppFrame";
import { ErrorBoundary } from "@/components/ui/ErrorBoundary";
import { KeyboardProvider } from "@/components/ui/keyboard";
import { fontFiles } from "@/constants/type";
import { Gate } from "@/navigation/Gate";
import { watchDevice } from "@/services/connection";
import { allowOfflineStart } from "@/services/offlineStart";
import { queryClient } from "@/services/queryClient";
import { restoreSession, useSession } from "@/stores/session";

void SplashScreen.preventAutoHideAsync();

export function App() {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const sessionRead = useSession((session) => session.ready);
  // A browser swaps the font in when it arrives. A phone must have it before drawing text.
  const ready = sessionRead && (fontsLoaded || fontError !== null || Platform.OS === "web");

  useEffect(() => {
    void restoreSession();
    allowOfflineStart();
    return watchDevice();
  }, []);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="auto" />
          <AppFrame>
            <ErrorBoundary>
              <Gate />
            </ErrorBoundary>
          </AppFrame>
        </QueryClientProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
