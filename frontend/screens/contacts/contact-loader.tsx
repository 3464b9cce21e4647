import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState } from "@/components/empty-state"
import { QueryState } from "@/components/query-state"
import { Screen } from "@/components/screen"
import { ListSkeleton } from "@/components/skeleton"
import { useContacts, type Contact } from "@/services/api/contacts"

type ContactLoaderProps = {
  contactId: string
  children: (contact: Contact) => ReactNode
}

/**
 * Renders a screen for one contact. It keeps the last copy of a contact that
 * disappears, so a form loses no input and a closing screen does not flash.
 */
export function ContactLoader({ contactId, children }: ContactLoaderProps) {
  const { t } = useTranslation()
  const contacts = useContacts()
  const listedContact = contacts.data?.find(({ id }) => id === contactId)
  const [contact, setContact] = useState(listedContact)
  if (listedContact && listedContact !== contact) setContact(listedContact)

  if (contact) return children(contact)
  return (
    <Screen title={t("contacts.detail.title")}>
      <QueryState query={contacts} skeleton={<ListSkeleton rowCount={3} />}>
        {() => (
          <EmptyState
            illustration="search"
            title={t("contacts.missing.title")}
            message={t("contacts.missing.message")}
          />
        )}
      </QueryState>
    </Screen>
  )
}
