import type { ReactNode } from "react"
import { ScrollView } from "react-native"
import { ErrorState } from "./error-state"

type QueryStateProps<Data> = {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown }
  skeleton: ReactNode
  /** Pads the skeleton and the error, for a Screen that does not scroll. */
  isPadded?: boolean
  children: (data: Data) => ReactNode
}

/** Shows data whenever there is any, even if refreshing it has failed. */
export function QueryState<Data>({
  query,
  skeleton,
  isPadded = false,
  children,
}: QueryStateProps<Data>) {
  if (query.data !== undefined) return children(query.data)

  const fallback = query.error ? (
    <ErrorState error={query.error} onRetry={() => query.refetch()} />
  ) : (
    skeleton
  )
  if (!isPadded) return fallback
  return (
    <ScrollView contentContainerClassName="grow gap-3 p-4">
      {fallback}
    </ScrollView>
  )
}
