import bn from "./bn.json"
import en from "./en.json"
import gu from "./gu.json"
import hi from "./hi.json"
import kn from "./kn.json"
import mr from "./mr.json"
import ta from "./ta.json"
import te from "./te.json"

export const RESOURCES = {
  en: { translation: en },
  hi: { translation: hi },
  mr: { translation: mr },
  gu: { translation: gu },
  ta: { translation: ta },
  te: { translation: te },
  bn: { translation: bn },
  kn: { translation: kn },
}
