import { useNavigation } from "@react-navigation/native"
import { formatContactPhone } from "@rules/contact-fields"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/button"
import { useConfirm } from "@/components/confirm"
import { Icon } from "@/components/icon"
import { ListGroup } from "@/components/list-group"
import { ListRow } from "@/components/list-row"
import { Screen } from "@/components/screen"
import { Surface } from "@/components/surface"
import { Text } from "@/components/text"
import { useToast } from "@/components/toast"
import { useCopyText } from "@/components/use-copy-text"
import type { ScreenProps } from "@/navigation/route-params"
import type { Contact } from "@/services/api/contacts"
import { useRecordEdits } from "@/services/sync/synced-records"

import { SavedCardPhoto } from "./card-photo"
import { ContactHeader } from "./contact-header"
import { ContactLoader } from "./contact-loader"

type CopyRowProps = { field: "phone" | "email"; value: string }

function CopyRow({ field, value }: CopyRowProps) {
  const { t } = useTranslation()
  const copyText = useCopyText()

  return (
    <ListRow
      icon={field === "phone" ? "call-outline" : "mail-outline"}
      // A zero-width space lets a long address wrap at "@", not mid-word.
      title={value.replace("@", "\u200b@")}
      subtitle={t(`contacts.fields.${field}`)}
      trailing={<Icon name="copy-outline" size={18} color="text-muted" />}
      accessibilityLabel={t("contacts.detail.copy", { value })}
      onPress={() => copyText(value)}
    />
  )
}

function ContactDetail({ contact }: { contact: Contact }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const toast = useToast()
  const { deleteRecord } = useRecordEdits("contacts")
  const { id, name, phone, email, notes, cardPhotoKey } = contact

  async function deleteContact() {
    const isConfirmed = await confirm({
      title: t("contacts.delete.title", { name }),
      message: t("contacts.delete.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    })
    if (!isConfirmed) return
    deleteRecord(contact)
    toast.showSuccess(t("contacts.delete.done"))
    navigation.goBack()
  }

  return (
    <Screen
      title={t("contacts.detail.title")}
      headerAction={
        <Button
          variant="inverse"
          size="small"
          icon="pencil"
          label={t("common.edit")}
          className="mr-2"
          onPress={() => navigation.navigate("ContactForm", { contactId: id })}
        />
      }
    >
      <ContactHeader contact={contact} />
      {(phone !== "" || email !== "") && (
        <ListGroup>
          {phone !== "" && (
            <CopyRow field="phone" value={formatContactPhone(phone)} />
          )}
          {email !== "" && <CopyRow field="email" value={email} />}
        </ListGroup>
      )}
      {notes !== "" && (
        <Surface className="gap-1">
          <Text variant="label" color="text-muted">
            {t("contacts.fields.notes")}
          </Text>
          <Text selectable>{notes}</Text>
        </Surface>
      )}
      {cardPhotoKey && (
        <Surface className="gap-2">
          <Text variant="label" color="text-muted">
            {t("contacts.card.photo")}
          </Text>
          <SavedCardPhoto mediaKey={cardPhotoKey} />
          <Text variant="secondary">{t("contacts.card.private")}</Text>
        </Surface>
      )}
      <Button
        variant="dangerText"
        icon="trash-outline"
        label={t("contacts.delete.action")}
        onPress={deleteContact}
      />
    </Screen>
  )
}

export function ContactDetailScreen({ route }: ScreenProps<"ContactDetail">) {
  const { contactId } = route.params
  return (
    <ContactLoader key={contactId} contactId={contactId}>
      {(contact) => <ContactDetail contact={contact} />}
    </ContactLoader>
  )
}
