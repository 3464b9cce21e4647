import { useNavigation } from "@react-navigation/native"
import { useRef, useState } from "react"
import { useTranslation } from "react-i18next"

import { useDiscardGuard } from "@/components/discard-guard"
import { useToast } from "@/components/toast"
import { pickChangedFields } from "@/lib/changed-fields"
import type { ContactFields } from "@/lib/visiting-card/parse-visiting-card"
import type { Contact } from "@/services/api/contacts"
import { useRecordEdits } from "@/services/sync/synced-records"

import { normalizeFormValues } from "./contact-form-values"

type ContactSavingOptions = { isDirty: boolean; contact?: Contact }

/** Saves a form through the edit queue and closes its screen. */
export function useContactSaving({ isDirty, contact }: ContactSavingOptions) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const toast = useToast()
  const { createRecord, updateRecord } = useRecordEdits("contacts")
  const { allowLeave } = useDiscardGuard(isDirty)
  // The edit is based on the version that the owner saw when the form opened.
  const [original] = useState(contact)
  const [contactId, setContactId] = useState(contact?.id)
  // The screen still takes presses while it slides away.
  const isSaved = useRef(false)

  function saveContact(values: ContactFields, cardPhotoKey: string | null) {
    if (isSaved.current) return
    isSaved.current = true

    const fields = { ...normalizeFormValues(values), cardPhotoKey }
    if (original) {
      const changes = pickChangedFields(original, fields)
      if (Object.keys(changes).length > 0) updateRecord(original, changes)
    } else {
      const createdAt = new Date().toISOString()
      setContactId(createRecord(fields, { createdAt }))
    }
    toast.showSuccess(t("contacts.saved"))
    allowLeave()
    navigation.goBack()
  }

  return { saveContact, contactId }
}
