import account from "./en/account.json" with { type: "json" }
import cards from "./en/cards.json" with { type: "json" }
import common from "./en/common.json" with { type: "json" }
import enquiries from "./en/enquiries.json" with { type: "json" }
import profiles from "./en/profiles.json" with { type: "json" }

const en = { ...common, ...account, ...cards, ...enquiries, ...profiles }

export const resources = { en: { translation: en } }
