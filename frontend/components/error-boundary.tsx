import { useNavigation } from "@react-navigation/native"
import { Component, type PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"
import { EmptyState } from "./empty-state"

/** Replaces a screen that throws while rendering, which would close the app. */
class ErrorBoundary extends Component<PropsWithChildren> {
  state = { hasError: false }

  static getDerivedStateFromError() {
    return { hasError: true }
  }

  render() {
    if (!this.state.hasError) return this.props.children
    return <RenderFailure onRetry={() => this.setState({ hasError: false })} />
  }
}

function RenderFailure({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const backAction = {
    label: t("common.back"),
    onPress: () => navigation.goBack(),
  }

  return (
    <ScrollView className="bg-background" contentContainerClassName="grow p-4">
      <EmptyState
        illustration="error"
        title={t("common.loadFailed")}
        message={t("errors.unknown")}
        action={{ label: t("common.retry"), icon: "refresh", onPress: onRetry }}
        secondaryAction={navigation.canGoBack() ? backAction : undefined}
      />
    </ScrollView>
  )
}

/** A navigator's `screenLayout`, which gives each screen its own boundary. */
export function wrapInErrorBoundary({ children }: PropsWithChildren) {
  return <ErrorBoundary>{children}</ErrorBoundary>
}
