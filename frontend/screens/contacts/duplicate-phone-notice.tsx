import { normalizeContactPhone } from "@rules/contact-fields"
import { useWatch, type Control } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Notice } from "@/components/notice"
import type { ContactFields } from "@/lib/visiting-card/parse-visiting-card"
import { useContacts } from "@/services/api/contacts"

type DuplicatePhoneNoticeProps = {
  control: Control<ContactFields>
  /** The contact that the form itself saves. */
  contactId?: string
}

/** Only a warning, since people at one business often share a number. */
export function DuplicatePhoneNotice({
  control,
  contactId,
}: DuplicatePhoneNoticeProps) {
  const { t } = useTranslation()
  const { data: contacts } = useContacts()
  const phone = normalizeContactPhone(useWatch({ control, name: "phone" }))
  if (!phone.ok || phone.value === "") return null

  const duplicate = contacts?.find(
    (contact) => contact.phone === phone.value && contact.id !== contactId,
  )
  if (!duplicate) return null

  return (
    <Notice
      tone="warning"
      message={t("contacts.duplicatePhone", { name: duplicate.name })}
    />
  )
}
