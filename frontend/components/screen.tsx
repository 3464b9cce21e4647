import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import {
  useNavigation,
  useNavigationState,
  useRoute,
} from "@react-navigation/native"
import {
  createContext,
  use,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
} from "react"
import { View, type ScrollView } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { FormScrollView } from "./form-scroll-view"
import type { IconName } from "./icon"
import { KeyboardAvoidingArea } from "./keyboard-avoiding-area"
import { OfflineBanner } from "./offline-banner"
import { RejectedEditsNotice } from "./rejected-edits-notice"
import { ScreenHeader } from "./screen-header"
import { useRefreshControl } from "./use-refresh-control"

const GUTTER = 16

const ContentBottomPaddingContext = createContext(GUTTER)

/** The padding that keeps the end of a Screen's list clear of the home bar. */
export function useContentBottomPadding(): number {
  return use(ContentBottomPaddingContext)
}

type ScreenProps = PropsWithChildren<{
  title: string
  subtitle?: string
  headerAction?: ReactNode
  /** Replaces going back one screen. */
  onBack?: () => void
  backIcon?: IconName
  /** Stays in view above the keyboard. */
  footer?: ReactNode
  onRefresh?: () => unknown
  /** False gives the children a bare area, for a list or a camera. */
  isScrollable?: boolean
  scrollRef?: RefObject<ScrollView | null>
}>

export function Screen({
  title,
  subtitle,
  headerAction,
  onBack,
  backIcon,
  footer,
  onRefresh,
  isScrollable = true,
  scrollRef,
  children,
}: ScreenProps) {
  const navigation = useNavigation()
  const route = useRoute()
  const isFirstRoute = useNavigationState(
    (state) => state?.routes[0]?.key === route.key,
  )
  const insets = useSafeAreaInsets()
  const refreshControl = useRefreshControl(onRefresh)

  const isTab = use(BottomTabBarHeightContext) !== undefined
  const bottomInset = isTab ? 0 : insets.bottom
  const paddingBottom = GUTTER + (footer ? 0 : bottomInset)
  const goBack = isTab || isFirstRoute ? undefined : () => navigation.goBack()

  return (
    <View className="flex-1 bg-background">
      <KeyboardAvoidingArea bottomInset={bottomInset}>
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          action={headerAction}
          onBack={onBack ?? goBack}
          backIcon={backIcon}
          isLarge={isTab}
        />
        <OfflineBanner />
        <RejectedEditsNotice />
        {isScrollable ? (
          <FormScrollView
            ref={scrollRef}
            refreshControl={refreshControl}
            contentContainerStyle={{
              flexGrow: 1,
              gap: 12,
              paddingHorizontal: GUTTER,
              paddingTop: GUTTER,
              paddingBottom,
            }}
          >
            {children}
          </FormScrollView>
        ) : (
          <ContentBottomPaddingContext value={paddingBottom}>
            <View className="flex-1">{children}</View>
          </ContentBottomPaddingContext>
        )}
        {footer && (
          <View
            className="gap-2 border-t border-divider bg-surface px-4 pt-3"
            style={{ paddingBottom: 12 + bottomInset }}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingArea>
    </View>
  )
}
