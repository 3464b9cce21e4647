/** Matches any of the whitespace-separated `terms`, where `_` is a space. */
function createTermPattern(terms: string): RegExp {
  const alternatives = terms.trim().split(/\s+/).join("|").replaceAll("_", " ")
  return new RegExp(`(?<![\\p{L}])(?:${alternatives})(?![\\p{L}])`, "iu")
}

export const LEGAL_FORM_PATTERN = createTermPattern(`
  pvt private ltd limited llp inc corporation corp m/s &_co and_co co\\.?$
  &_sons bros brothers associates
`)

export const BUSINESS_PATTERN = createTermPattern(`
  academy agency agencies auto automobiles? bakers bakery bank boutique builders
  caf[eé] caterers cent(?:re|er) classes clinic collections? college company
  computers constructions? consultancy creations dairy developers diagnostics
  digital distributors electricals electronics emporium engineering enterprises?
  exports fabrics farms? fashions? finance fitness flowers foods foundation
  furniture gallery garage garments graphics group gym hardware homoeopathy
  hospital hotel house impex industries infotech infra institute insurance
  interiors international jewell?ers kitchen labs? laboratory logistics mart
  medicals? motors nursery nursing_home opticals? overseas packaging palace
  parlou?r pharma pharmacy plastics (?:pre)?school press printers products
  properties realty realtors resorts? restaurant salon sarees services shoppe
  silks software solutions spa spares stationers stores? studio sweets systems
  tailors technologies textiles tours traders trading transports? travels
  ventures works
`)

export const ROLE_PATTERN = createTermPattern(`
  accountants? advis[oe]r advocate agent analyst architect artist assistant
  carpenter ceo cfo chairman chemist chief coach consultant contractor coo cto
  dentist designer developer dieti[ct]ian director electrician engineer
  executive founder head in-?charge lawyer lecturer manager mechanic notary
  officer owner \\p{L}+ologist \\p{L}+ician \\p{L}+therapist partner photographer
  planner plumber president principal professor prop proprietor representative
  secretary specialist supervisor surgeon tailor teacher trainer
`)

export const ADDRESS_PATTERN = createTermPattern(`
  apartments? avenue bazaa?r behind bldg block building chamber chowk colony
  complex court cross dist estate floor highway lane layout marg market nagar
  near opp plaza plot rd road sector shop_no society station street tower
  ahmedabad bangalore bengaluru chennai delhi hyderabad jaipur kolkata lucknow
  mumbai pune india
`)

/** Words of taglines, product lists and opening hours. */
export const DESCRIPTION_PATTERN = createTermPattern(`
  all appointments? authori[sz]ed available best certified closed dealers?
  delivery estd every for free in is kinds manufacturers? mfg mfrs of open our
  pure quality repair(?:s|ing)? retail sales since subject suppliers? timings?
  to types we wholesale with your
`)

/** The blessing that is often printed above the name of the business. */
export const INVOCATION_PATTERN =
  /^(?:om|jai|jay)\s.*(?:ram|mata|di|ji|dev|krishna)$|\b(?:namah|namaha|prasanna|bismillah)\b/i

export const HONORIFIC_PATTERN =
  /^(?:adv|ar|ca|capt|col|cs|dr|er|mr|mrs|ms|prof|pt|smt|vaidya)\b/i

/** Introduces a person's name on the same line. */
export const NAME_LABEL_PATTERN =
  /^(?:prop(?:rietor)?|owner|name|contact person)\b[\s.:-]*/i

export const DEGREE_PATTERN =
  /[\s,(]+(?:M\.?B\.?B\.?S|[BM]\.?D\.?S|B\.?[AHU]\.?M\.?S|LL\.?[BM]|[BM]\.? ?(?:Com|Sc|Tech|Pharm|Arch|Ed)|M\.?B\.?A|Ph\.?D|[AF]\.?C\.?A|MD|MS|(?<=, )[BM]\.[AE])\b.*$/

export const CONTACT_LABEL_PATTERN =
  /\b(?:call|cell|contact(?! person)|e-?mail|mob(?:ile)?|mo|off(?:ice)?|ph(?:one)?|tel|whatsapp)\b(?: no\b)?|(?:^|\s|\()[emptw][\s.:)]*$/gi

/** Introduces a number that is not the contact's phone. */
export const OTHER_NUMBER_LABEL_PATTERN =
  /(?:\bfax|^f|\b(?:a\/c|account|code|fssai|gst(?:in)?|lic|licence|reg|regn))\b[\s.:-]*(?:no\b[\s.:-]*)?$/i
