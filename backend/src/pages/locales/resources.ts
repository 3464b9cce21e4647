import bn from "./bn.json" with { type: "json" }
import en from "./en.json" with { type: "json" }
import gu from "./gu.json" with { type: "json" }
import hi from "./hi.json" with { type: "json" }
import kn from "./kn.json" with { type: "json" }
import mr from "./mr.json" with { type: "json" }
import ta from "./ta.json" with { type: "json" }
import te from "./te.json" with { type: "json" }

export const resources = {
  en: { translation: en },
  hi: { translation: hi },
  mr: { translation: mr },
  gu: { translation: gu },
  ta: { translation: ta },
  te: { translation: te },
  bn: { translation: bn },
  kn: { translation: kn },
}
