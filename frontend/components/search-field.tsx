import { useTranslation } from "react-i18next"
import { BareTextInput } from "./bare-text-input"
import { Icon } from "./icon"
import { IconButton } from "./icon-button"
import { Surface } from "./surface"

type SearchFieldProps = {
  value: string
  onChangeText: (text: string) => void
  placeholder: string
}

export function SearchField({
  value,
  onChangeText,
  placeholder,
}: SearchFieldProps) {
  const { t } = useTranslation()

  return (
    <Surface isPadded={false} className="flex-row items-center gap-2.5 pl-3.5">
      <Icon name="search" size={19} color="text-muted" />
      <BareTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {value !== "" && (
        <IconButton
          icon="close"
          label={t("common.clearSearch")}
          onPress={() => onChangeText("")}
        />
      )}
    </Surface>
  )
}
