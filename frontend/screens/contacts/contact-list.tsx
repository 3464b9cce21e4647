import { useNavigation } from "@react-navigation/native"
import { useCallback, useDeferredValue, useMemo, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { EmptyState } from "@/components/empty-state"
import { GroupedList } from "@/components/grouped-list"
import { SearchField } from "@/components/search-field"
import { searchContacts, sortContacts } from "@/lib/contact-search"
import type { Contact } from "@/services/api/contacts"

import { ContactRow } from "./contact-row"

// FlashList's default on a phone. Its default in a browser is twice as far,
// and a keystroke can redraw every rendered row.
const DRAW_DISTANCE = 250

type ContactListProps = { contacts: Contact[]; onRefresh: () => unknown }

export function ContactList({ contacts, onRefresh }: ContactListProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [query, setQuery] = useState("")
  // Deferred, so that the typed character appears before the rows change.
  const deferredQuery = useDeferredValue(query)
  const sortedContacts = useMemo(() => sortContacts(contacts), [contacts])

  const openContact = useCallback(
    (contactId: string) => navigation.navigate("ContactDetail", { contactId }),
    [navigation],
  )

  const results = useMemo(
    () => (
      <GroupedList
        data={searchContacts(sortedContacts, deferredQuery)}
        keyExtractor={({ id }) => id}
        renderItem={(contact) => (
          <ContactRow contact={contact} onOpen={openContact} />
        )}
        onRefresh={onRefresh}
        scrollResetKey={deferredQuery}
        drawDistance={DRAW_DISTANCE}
        empty={
          <EmptyState
            illustration="search"
            title={t("contacts.noResults.title")}
            message={t("contacts.noResults.message")}
          />
        }
      />
    ),
    [sortedContacts, deferredQuery, openContact, onRefresh, t],
  )

  return (
    <>
      <View className="z-10 -mb-1 px-4 pt-4">
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t("contacts.search")}
        />
      </View>
      {results}
    </>
  )
}
