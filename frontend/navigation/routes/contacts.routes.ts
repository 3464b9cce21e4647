import type { ScreenMap } from "../screen-map"

export type ContactRouteParams = {
  Contacts: undefined
  ContactForm:
    | {
        contactId?: string
        initialValues?: {
          name?: string
          company?: string
          phone?: string
          email?: string
          notes?: string
        }
      }
    | undefined
}

export const contactScreens: ScreenMap<ContactRouteParams> = {}
