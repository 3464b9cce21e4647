import { NavigationContainer } from "@react-navigation/native"
import { hide as hideSplashScreen } from "expo-splash-screen"
import { StatusBar } from "expo-status-bar"
import { OverlayHost } from "@/components/overlay-host"
import { ToastHost } from "@/components/toast"
import { LINKING } from "@/navigation/linking"
import { RootNavigator } from "@/navigation/root-navigator"
import { AppProviders } from "@/providers/app-providers"
import type { Adapters } from "@/services/device/adapters"
import { useNavigationTheme } from "@/theme/use-navigation-theme"

type AppRootProps = { adapters: Adapters }

export function AppRoot({ adapters }: AppRootProps) {
  const theme = useNavigationTheme()

  return (
    <AppProviders adapters={adapters}>
      <StatusBar style="auto" />
      <NavigationContainer
        theme={theme}
        linking={LINKING}
        onReady={hideSplashScreen}
      >
        <OverlayHost>
          <RootNavigator />
        </OverlayHost>
      </NavigationContainer>
      <ToastHost />
    </AppProviders>
  )
}
