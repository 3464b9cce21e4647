import en_common from "./en/common.json" with { type: "json" }
import en_account from "./en/account.json" with { type: "json" }
import en_cards from "./en/cards.json" with { type: "json" }
import en_enquiries from "./en/enquiries.json" with { type: "json" }
import en_profiles from "./en/profiles.json" with { type: "json" }
import hi_common from "./hi/common.json" with { type: "json" }
import hi_account from "./hi/account.json" with { type: "json" }
import hi_cards from "./hi/cards.json" with { type: "json" }
import hi_enquiries from "./hi/enquiries.json" with { type: "json" }
import hi_profiles from "./hi/profiles.json" with { type: "json" }
import mr_common from "./mr/common.json" with { type: "json" }
import mr_account from "./mr/account.json" with { type: "json" }
import mr_cards from "./mr/cards.json" with { type: "json" }
import mr_enquiries from "./mr/enquiries.json" with { type: "json" }
import mr_profiles from "./mr/profiles.json" with { type: "json" }
import gu_common from "./gu/common.json" with { type: "json" }
import gu_account from "./gu/account.json" with { type: "json" }
import gu_cards from "./gu/cards.json" with { type: "json" }
import gu_enquiries from "./gu/enquiries.json" with { type: "json" }
import gu_profiles from "./gu/profiles.json" with { type: "json" }
import ta_common from "./ta/common.json" with { type: "json" }
import ta_account from "./ta/account.json" with { type: "json" }
import ta_cards from "./ta/cards.json" with { type: "json" }
import ta_enquiries from "./ta/enquiries.json" with { type: "json" }
import ta_profiles from "./ta/profiles.json" with { type: "json" }
import te_common from "./te/common.json" with { type: "json" }
import te_account from "./te/account.json" with { type: "json" }
import te_cards from "./te/cards.json" with { type: "json" }
import te_enquiries from "./te/enquiries.json" with { type: "json" }
import te_profiles from "./te/profiles.json" with { type: "json" }
import bn_common from "./bn/common.json" with { type: "json" }
import bn_account from "./bn/account.json" with { type: "json" }
import bn_cards from "./bn/cards.json" with { type: "json" }
import bn_enquiries from "./bn/enquiries.json" with { type: "json" }
import bn_profiles from "./bn/profiles.json" with { type: "json" }
import kn_common from "./kn/common.json" with { type: "json" }
import kn_account from "./kn/account.json" with { type: "json" }
import kn_cards from "./kn/cards.json" with { type: "json" }
import kn_enquiries from "./kn/enquiries.json" with { type: "json" }
import kn_profiles from "./kn/profiles.json" with { type: "json" }

export const resources = {
  en: {
    translation: {
      ...en_common,
      ...en_account,
      ...en_cards,
      ...en_enquiries,
      ...en_profiles,
    },
  },
  hi: {
    translation: {
      ...hi_common,
      ...hi_account,
      ...hi_cards,
      ...hi_enquiries,
      ...hi_profiles,
    },
  },
  mr: {
    translation: {
      ...mr_common,
      ...mr_account,
      ...mr_cards,
      ...mr_enquiries,
      ...mr_profiles,
    },
  },
  gu: {
    translation: {
      ...gu_common,
      ...gu_account,
      ...gu_cards,
      ...gu_enquiries,
      ...gu_profiles,
    },
  },
  ta: {
    translation: {
      ...ta_common,
      ...ta_account,
      ...ta_cards,
      ...ta_enquiries,
      ...ta_profiles,
    },
  },
  te: {
    translation: {
      ...te_common,
      ...te_account,
      ...te_cards,
      ...te_enquiries,
      ...te_profiles,
    },
  },
  bn: {
    translation: {
      ...bn_common,
      ...bn_account,
      ...bn_cards,
      ...bn_enquiries,
      ...bn_profiles,
    },
  },
  kn: {
    translation: {
      ...kn_common,
      ...kn_account,
      ...kn_cards,
      ...kn_enquiries,
      ...kn_profiles,
    },
  },
}
