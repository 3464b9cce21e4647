import { formatCardCode } from "@rules/card-code"
import { useId } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg"
import { COLORS } from "@rules/design-tokens"
import { Icon } from "@/components/icon"
import { Text } from "@/components/text"
import { Wordmark } from "@/components/wordmark"
import type { Card } from "@/services/api/cards"
import { CardStatusBadge } from "../cards/card-status-badge"

// The face depicts the printed card, so its gradient ignores the colour scheme.
const GRADIENT_COLOR = COLORS.light.accent

function CornerGradient() {
  const gradientId = useId()

  return (
    <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" aria-hidden>
      <Defs>
        <RadialGradient
          id={gradientId}
          cx="100%"
          cy="0%"
          fx="100%"
          fy="0%"
          rx="100%"
          ry="100%"
          r="100%"
        >
          <Stop offset={0} stopColor={GRADIENT_COLOR} stopOpacity={1} />
          <Stop offset={0.75} stopColor={GRADIENT_COLOR} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  )
}

export function CardFace({ card }: { card: Card }) {
  const { t } = useTranslation()
  const isNfcCard = card.kind === "nfc_card"

  return (
    <View className="overflow-hidden rounded-[20px] bg-surface-inverse">
      <CornerGradient />
      <View className="min-h-44 justify-between gap-6 p-[18px]">
        <View className="flex-row items-center justify-between">
          <Wordmark size={17} color="primary" />
          <View className={isNfcCard ? "rotate-90" : "rotate-0"}>
            <Icon
              name={isNfcCard ? "wifi" : "qr-code"}
              size={26}
              color="primary"
            />
          </View>
        </View>
        <View className="gap-0.5">
          <Text variant="title" color="on-inverse">
            {card.name}
          </Text>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
            <Text
              variant="secondary"
              color="on-inverse-muted"
              isTabular
              selectable
              className="shrink"
            >
              {`${t(`cards.kinds.${card.kind}`)} · ${formatCardCode(card.code)}`}
            </Text>
            <CardStatusBadge card={card} />
          </View>
        </View>
      </View>
    </View>
  )
}
