import type { PropsWithChildren } from "react"
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context"
import type { HttpTransport } from "@/services/api/api-fetch"
import type { Adapters } from "@/services/device/adapters"
import { AdaptersProvider } from "./adapters-provider"
import { DataProvider } from "./data-provider"
import { LanguageProvider } from "./language-provider"

export type AppDependencies = {
  adapters: Adapters
  http: HttpTransport
}

/** Renders its children once the language, session and cache are restored. */
export function AppProviders({
  adapters,
  http,
  children,
}: PropsWithChildren<AppDependencies>) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AdaptersProvider adapters={adapters}>
        <LanguageProvider>
          <DataProvider http={http}>{children}</DataProvider>
        </LanguageProvider>
      </AdaptersProvider>
    </SafeAreaProvider>
  )
}
