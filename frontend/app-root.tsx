import { NavigationContainer } from "@react-navigation/native"
import { hide as hideSplashScreen } from "expo-splash-screen"
import { StatusBar } from "expo-status-bar"
import { OverlayHost } from "@/components/overlay-host"
import { ToastContainer } from "@/components/toast"
import { LINKING } from "@/navigation/linking"
import { RootNavigator } from "@/navigation/root-navigator"
import { AppProviders, type AppDependencies } from "@/providers/app-providers"
import { AppLockGate } from "@/screens/app-lock/app-lock-gate"
import { useNavigationTheme } from "@/theme/use-navigation-theme"

export function AppRoot({ adapters, http }: AppDependencies) {
  const theme = useNavigationTheme()

  return (
    <AppProviders adapters={adapters} http={http}>
      <StatusBar style="auto" />
      <NavigationContainer
        theme={theme}
        linking={LINKING}
        onReady={hideSplashScreen}
      >
        <AppLockGate>
          <OverlayHost>
            <RootNavigator />
          </OverlayHost>
          <ToastContainer />
        </AppLockGate>
      </NavigationContainer>
    </AppProviders>
  )
}
