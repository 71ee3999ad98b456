import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import AchievementNews from "~/containers/AchievementNews";
import Feedback from "~/containers/Feedback";
import InstantReminder from "~/containers/InstantReminder";
import CrashGuard from "~/layout/CrashGuard";
import RootStack from "~/navigation/RootStack";
import { useBackInNavigators } from "~/navigation/systemBack";
import useStage from "~/navigation/useStage";
import { useTheme } from "~/theme";

export default function Layout() {
  const theme = useTheme();
  const stage = useStage();
  const container = useNavigationContainerRef();
  const onNavigated = useBackInNavigators(container);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaperProvider theme={theme.paper}>
          <StatusBar style="light" />
          <CrashGuard root>
            {/* A new container for each stage, so that no screen outlives its account's data. */}
            <NavigationContainer
              key={stage}
              ref={container}
              theme={theme.navigation}
              onReady={onNavigated}
              onStateChange={onNavigated}
            >
              <RootStack stage={stage} />
              {stage === "ready" && <InstantReminder />}
              {stage === "ready" && <AchievementNews />}
            </NavigationContainer>
          </CrashGuard>
          <Feedback />
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
