import { formatPhoneNumber } from "@rules/phone-number"
import { PROFILE_RULES } from "@rules/profile-fields"
import { MAX_PROFILE_LENGTHS } from "@rules/profile-limits"
import {
  useWatch,
  type Control,
  type UseFormSetFocus,
  type UseFormSetValue,
} from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Chip } from "@/components/chip"
import { FormField } from "@/components/form-field"
import { getNextKeyProps } from "@/lib/next-key-props"
import { useCurrentUser } from "@/services/api/account"

import { EditorSection } from "./editor-section"
import type { ProfileFormValues } from "./profile-form"

type FieldName = keyof typeof PROFILE_RULES

const CHARACTER_LIMITS: Partial<Record<FieldName, number>> = MAX_PROFILE_LENGTHS

function useFieldProps(control: Control<ProfileFormValues>) {
  const { t } = useTranslation()
  return (name: FieldName) => ({
    control,
    name,
    label: t(`profiles.editor.${name}`),
    rule: PROFILE_RULES[name],
    characterLimit: CHARACTER_LIMITS[name],
  })
}

type IdentityFieldsProps = {
  control: Control<ProfileFormValues>
  setFocus: UseFormSetFocus<ProfileFormValues>
}

export function IdentityFields({ control, setFocus }: IdentityFieldsProps) {
  const { t } = useTranslation()
  const getFieldProps = useFieldProps(control)

  return (
    <EditorSection title={t("profiles.editor.identity")}>
      <FormField
        {...getFieldProps("name")}
        {...getNextKeyProps(() => setFocus("title"))}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField
        {...getFieldProps("title")}
        {...getNextKeyProps(() => setFocus("businessName"))}
        placeholder={t("profiles.editor.titlePlaceholder")}
      />
      <FormField
        {...getFieldProps("businessName")}
        {...getNextKeyProps(() => setFocus("about"))}
        autoCapitalize="words"
        textContentType="organizationName"
      />
      <FormField
        {...getFieldProps("about")}
        placeholder={t("profiles.editor.aboutPlaceholder")}
        multiline
      />
    </EditorSection>
  )
}

type ContactFieldsProps = {
  control: Control<ProfileFormValues>
  setValue: UseFormSetValue<ProfileFormValues>
}

export function ContactFields({ control, setValue }: ContactFieldsProps) {
  const { t } = useTranslation()
  const getFieldProps = useFieldProps(control)
  const ownPhone = formatPhoneNumber(useCurrentUser().phone ?? "")
  const [phone, whatsapp] = useWatch({ control, name: ["phone", "whatsapp"] })

  function fillOwnPhone() {
    setValue("phone", ownPhone, { shouldDirty: true })
    setValue("whatsapp", ownPhone, { shouldDirty: true })
  }

  return (
    <EditorSection
      title={t("profiles.editor.contact")}
      hint={t("profiles.editor.contactHint")}
    >
      <FormField
        {...getFieldProps("phone")}
        keyboardType="phone-pad"
        autoComplete="tel"
      />
      <FormField
        {...getFieldProps("whatsapp")}
        keyboardType="phone-pad"
        autoComplete="tel"
      />
      {phone === "" && whatsapp === "" && (
        <View className="-my-1 items-start">
          <Chip
            icon="call-outline"
            label={t("profiles.editor.useOwnNumber", { phone: ownPhone })}
            onPress={fillOwnPhone}
          />
        </View>
      )}
      <FormField
        {...getFieldProps("email")}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        {...getFieldProps("address")}
        hint={t("profiles.editor.addressHint")}
        autoComplete="street-address"
        multiline
      />
      <FormField
        {...getFieldProps("openingHours")}
        placeholder={t("profiles.editor.openingHoursPlaceholder")}
        multiline
      />
    </EditorSection>
  )
}
