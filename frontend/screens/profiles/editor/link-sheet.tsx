import { PROFILE_LINK_RULES } from "@rules/profile-fields"
import { MAX_PROFILE_LENGTHS } from "@rules/profile-limits"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { BottomSheet } from "@/components/bottom-sheet"
import { Button } from "@/components/button"
import { useConfirmedDiscard } from "@/components/discard-guard"
import { FormField } from "@/components/form-field"
import { unwrapRuleResult } from "@/lib/forms"
import { getNextKeyProps } from "@/lib/next-key-props"
import type { ProfileLink } from "@/services/api/profiles"

type LinkSheetProps = {
  /** Absent for a new link. */
  link: ProfileLink | undefined
  onSave: (link: ProfileLink) => void
  onClose: () => void
}

export function LinkSheet({ link, onSave, onClose }: LinkSheetProps) {
  const { t } = useTranslation()
  const {
    control,
    formState: { isDirty },
    handleSubmit,
    setFocus,
  } = useForm({ defaultValues: link ?? { label: "", url: "" } })

  const submitLink = handleSubmit(({ label, url }) => {
    onSave({
      label: unwrapRuleResult(PROFILE_LINK_RULES.label(label)),
      url: unwrapRuleResult(PROFILE_LINK_RULES.url(url)),
    })
    onClose()
  })

  const requestClose = useConfirmedDiscard(isDirty, onClose)

  return (
    <BottomSheet
      isVisible
      onClose={requestClose}
      title={t(link ? "profiles.links.editTitle" : "profiles.links.add")}
      footer={<Button label={t("common.done")} onPress={submitLink} />}
    >
      <FormField
        control={control}
        name="label"
        label={t("profiles.links.label")}
        placeholder={t("profiles.links.labelPlaceholder")}
        rule={PROFILE_LINK_RULES.label}
        characterLimit={MAX_PROFILE_LENGTHS.linkLabel}
        autoFocus={!link}
        {...getNextKeyProps(() => setFocus("url"))}
      />
      <FormField
        control={control}
        name="url"
        label={t("profiles.links.url")}
        placeholder="https://"
        rule={PROFILE_LINK_RULES.url}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => submitLink()}
      />
    </BottomSheet>
  )
}
