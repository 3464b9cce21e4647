import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ActionMenu } from "@/components/action-menu"
import { Button } from "@/components/button"
import { ButtonRow } from "@/components/button-row"
import { Text } from "@/components/text"
import type { LocalPhoto } from "@/services/device/types/files"

import { LocalCardPhoto, SavedCardPhoto } from "./card-photo"
import { useCardPhotoActions } from "./use-card-photo-actions"

/** `newPhoto` replaces `savedKey` once it has been uploaded. */
export type CardPhotoValue = { savedKey: string | null; newPhoto?: LocalPhoto }

type CardPhotoFieldProps = {
  value: CardPhotoValue
  onChange: (value: CardPhotoValue) => void
}

export function CardPhotoField({
  value: { savedKey, newPhoto },
  onChange,
}: CardPhotoFieldProps) {
  const { t } = useTranslation()
  const [isMenuVisible, setIsMenuVisible] = useState(false)
  const { takePhoto, choosePhoto } = useCardPhotoActions((photo) =>
    onChange({ savedKey, newPhoto: photo }),
  )
  const hasPhoto = Boolean(newPhoto ?? savedKey)

  return (
    <View className="gap-2">
      <Text variant="label" color="text-muted">
        {t("contacts.card.photo")}
      </Text>
      {newPhoto && <LocalCardPhoto photo={newPhoto} />}
      {!newPhoto && savedKey && <SavedCardPhoto mediaKey={savedKey} />}
      <ButtonRow>
        <Button
          variant="secondary"
          size="small"
          icon="camera-outline"
          label={t(hasPhoto ? "contacts.card.replace" : "media.addPhoto")}
          onPress={() => setIsMenuVisible(true)}
        />
        {hasPhoto && (
          <Button
            variant="dangerText"
            size="small"
            icon="trash-outline"
            label={t("common.remove")}
            onPress={() => onChange({ savedKey: null })}
          />
        )}
      </ButtonRow>
      <ActionMenu
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={t("contacts.card.photo")}
        actions={[takePhoto, choosePhoto]}
      />
    </View>
  )
}
