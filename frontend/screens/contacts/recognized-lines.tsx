import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"

import { ActionMenu } from "@/components/action-menu"
import { Chip } from "@/components/chip"
import type { IconName } from "@/components/icon"
import { Text } from "@/components/text"
import type { ContactFields } from "@/lib/visiting-card/parse-visiting-card"

import { CONTACT_FIELD_NAMES } from "./contact-form-values"

const FIELD_ICONS: Record<keyof ContactFields, IconName> = {
  name: "person-outline",
  company: "storefront-outline",
  phone: "call-outline",
  email: "mail-outline",
  notes: "document-text-outline",
}

type RecognizedLinesProps = {
  lines: string[]
  onAssign: (line: string, field: keyof ContactFields) => void
}

export function RecognizedLines({ lines, onAssign }: RecognizedLinesProps) {
  const { t } = useTranslation()
  const [selectedLine, setSelectedLine] = useState("")
  const [isMenuVisible, setIsMenuVisible] = useState(false)

  function openMenu(line: string) {
    setSelectedLine(line)
    setIsMenuVisible(true)
  }

  return (
    <View className="gap-1">
      <Text variant="secondary">{t("contacts.card.linesHint")}</Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-4 grow-0"
        contentContainerClassName="gap-2 px-4"
      >
        {[...new Set(lines)].map((line) => (
          <Chip key={line} label={line} onPress={() => openMenu(line)} />
        ))}
      </ScrollView>
      <ActionMenu
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={selectedLine}
        actions={CONTACT_FIELD_NAMES.map((field) => ({
          label: t(`contacts.card.useAs.${field}`),
          icon: FIELD_ICONS[field],
          onPress: () => onAssign(selectedLine, field),
        }))}
      />
    </View>
  )
}
