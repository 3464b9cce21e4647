import type { PropsWithChildren } from "react"
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context"
import type { Adapters } from "@/services/device/adapters"
import { AdaptersProvider } from "./adapters-provider"
import { DataProvider } from "./data-provider"
import { LanguageProvider } from "./language-provider"

type AppProvidersProps = PropsWithChildren<{ adapters: Adapters }>

/** Renders its children once the language, session and cache are restored. */
export function AppProviders({ adapters, children }: AppProvidersProps) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AdaptersProvider adapters={adapters}>
        <LanguageProvider>
          <DataProvider>{children}</DataProvider>
        </LanguageProvider>
      </AdaptersProvider>
    </SafeAreaProvider>
  )
}
