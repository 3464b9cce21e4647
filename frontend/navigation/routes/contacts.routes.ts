import type { ContactFields } from "@/lib/visiting-card/parse-visiting-card"
import { ContactDetailScreen } from "@/screens/contacts/contact-detail-screen"
import { ContactFormScreen } from "@/screens/contacts/contact-form-screen"
import { ContactsScreen } from "@/screens/contacts/contacts-screen"
import { VisitingCardScreen } from "@/screens/contacts/visiting-card-screen"
import type { LocalPhoto } from "@/services/device/types/files"

import type { ScreenMap } from "../screen-map"

export type ContactRouteParams = {
  Contacts: undefined
  ContactDetail: { contactId: string }
  ContactForm:
    { contactId?: string; initialValues?: Partial<ContactFields> } | undefined
  VisitingCard: { photo: LocalPhoto }
}

export const contactScreens: ScreenMap<ContactRouteParams> = {
  Contacts: ContactsScreen,
  ContactDetail: ContactDetailScreen,
  ContactForm: ContactFormScreen,
  VisitingCard: VisitingCardScreen,
}
