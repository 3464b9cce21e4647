import { startTransition, useState } from "react"
import { useTranslation } from "react-i18next"
import { SearchField } from "@/components/search-field"

type CardSearchFieldProps = { onSearch: (text: string) => void }

/** Owns its text, so a keystroke shows without waiting for the list to render. */
export function CardSearchField({ onSearch }: CardSearchFieldProps) {
  const { t } = useTranslation()
  const [text, setText] = useState("")

  return (
    <SearchField
      value={text}
      placeholder={t("cards.search")}
      onChangeText={(nextText) => {
        setText(nextText)
        startTransition(() => onSearch(nextText))
      }}
    />
  )
}
