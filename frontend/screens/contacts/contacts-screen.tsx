import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"

import { ActionMenu, type MenuAction } from "@/components/action-menu"
import { Button } from "@/components/button"
import { EmptyState } from "@/components/empty-state"
import { QueryState } from "@/components/query-state"
import { Screen } from "@/components/screen"
import { ListSkeleton } from "@/components/skeleton"
import { useContacts } from "@/services/api/contacts"

import { ContactExportButton } from "./contact-export-button"
import { ContactList } from "./contact-list"
import { useCardPhotoActions } from "./use-card-photo-actions"

export function ContactsScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const contacts = useContacts()
  const { takePhoto, choosePhoto } = useCardPhotoActions((photo) =>
    navigation.navigate("VisitingCard", { photo }),
  )
  const [isAddMenuVisible, setIsAddMenuVisible] = useState(false)
  const contactCount = contacts.data?.length ?? 0
  const typeDetails: MenuAction = {
    label: t("contacts.add.typeDetails"),
    icon: "create-outline",
    onPress: () => navigation.navigate("ContactForm"),
  }

  return (
    <Screen
      title={t("contacts.title")}
      subtitle={
        contactCount > 0
          ? t("contacts.count", { count: contactCount })
          : undefined
      }
      isScrollable={false}
      headerAction={
        <>
          {contactCount > 0 && <ContactExportButton />}
          <Button
            variant="inverse"
            size="small"
            icon="add"
            label={t("common.add")}
            accessibilityLabel={t("contacts.add.title")}
            className="mr-2"
            onPress={() => setIsAddMenuVisible(true)}
          />
        </>
      }
    >
      <QueryState
        query={contacts}
        skeleton={<ListSkeleton rowCount={8} />}
        isPadded
      >
        {(data) =>
          data.length > 0 ? (
            <ContactList contacts={data} onRefresh={contacts.refetch} />
          ) : (
            <ScrollView contentContainerClassName="grow p-4">
              <EmptyState
                illustration="contacts"
                title={t("contacts.empty.title")}
                message={t("contacts.empty.message")}
                action={takePhoto}
                secondaryAction={typeDetails}
              />
            </ScrollView>
          )
        }
      </QueryState>
      <ActionMenu
        isVisible={isAddMenuVisible}
        onClose={() => setIsAddMenuVisible(false)}
        title={t("contacts.add.title")}
        actions={[takePhoto, choosePhoto, typeDetails]}
      />
    </Screen>
  )
}
