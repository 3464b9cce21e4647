import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { IconTile } from "@/components/icon-tile"
import { Surface } from "@/components/surface"
import { Text } from "@/components/text"

const TILES = {
  card: { icon: "card", tone: "amber" },
  link: { icon: "globe-outline", tone: "blue" },
  upi: { icon: "wallet", tone: "violet" },
  contact: { icon: "person-circle", tone: "teal" },
  text: { icon: "document-text", tone: "gray" },
} as const

type ScanSummaryCardProps = {
  kind: keyof typeof TILES
  title: string
  details?: string[]
  children?: ReactNode
}

export function ScanSummaryCard({
  kind,
  title,
  details = [],
  children,
}: ScanSummaryCardProps) {
  const { t } = useTranslation()

  return (
    <Surface className="gap-3">
      <View className="items-center gap-1 py-3">
        <IconTile {...TILES[kind]} size={56} />
        <Text color="text-muted" className="mt-2 text-center">
          {t(`tools.scan.kinds.${kind}`)}
        </Text>
        <Text variant="heading" role="heading" className="w-full text-center">
          {title}
        </Text>
        {details.filter(Boolean).map((detail, index) => (
          <Text key={index} color="text-muted" className="w-full text-center">
            {detail}
          </Text>
        ))}
      </View>
      {children}
    </Surface>
  )
}
