import { createContext, use, type PropsWithChildren } from "react"
import type { Adapters } from "@/services/device/adapters"

const AdaptersContext = createContext<Adapters | null>(null)

type AdaptersProviderProps = PropsWithChildren<{ adapters: Adapters }>

export function AdaptersProvider({
  adapters,
  children,
}: AdaptersProviderProps) {
  return <AdaptersContext value={adapters}>{children}</AdaptersContext>
}

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext)
  if (!adapters) throw new Error("useAdapters requires an AdaptersProvider")
  return adapters
}
