import en_kit from "./en/kit.json"
import en_sync from "./en/sync.json"
import en_device from "./en/device.json"
import en_cardapp from "./en/cardapp.json"
import en_profiles from "./en/profiles.json"
import en_enquiries from "./en/enquiries.json"
import en_assistant from "./en/assistant.json"
import hi_kit from "./hi/kit.json"
import hi_sync from "./hi/sync.json"
import hi_device from "./hi/device.json"
import hi_cardapp from "./hi/cardapp.json"
import hi_profiles from "./hi/profiles.json"
import hi_enquiries from "./hi/enquiries.json"
import hi_assistant from "./hi/assistant.json"
import mr_kit from "./mr/kit.json"
import mr_sync from "./mr/sync.json"
import mr_device from "./mr/device.json"
import mr_cardapp from "./mr/cardapp.json"
import mr_profiles from "./mr/profiles.json"
import mr_enquiries from "./mr/enquiries.json"
import mr_assistant from "./mr/assistant.json"
import gu_kit from "./gu/kit.json"
import gu_sync from "./gu/sync.json"
import gu_device from "./gu/device.json"
import gu_cardapp from "./gu/cardapp.json"
import gu_profiles from "./gu/profiles.json"
import gu_enquiries from "./gu/enquiries.json"
import gu_assistant from "./gu/assistant.json"
import ta_kit from "./ta/kit.json"
import ta_sync from "./ta/sync.json"
import ta_device from "./ta/device.json"
import ta_cardapp from "./ta/cardapp.json"
import ta_profiles from "./ta/profiles.json"
import ta_enquiries from "./ta/enquiries.json"
import ta_assistant from "./ta/assistant.json"
import te_kit from "./te/kit.json"
import te_sync from "./te/sync.json"
import te_device from "./te/device.json"
import te_cardapp from "./te/cardapp.json"
import te_profiles from "./te/profiles.json"
import te_enquiries from "./te/enquiries.json"
import te_assistant from "./te/assistant.json"
import bn_kit from "./bn/kit.json"
import bn_sync from "./bn/sync.json"
import bn_device from "./bn/device.json"
import bn_cardapp from "./bn/cardapp.json"
import bn_profiles from "./bn/profiles.json"
import bn_enquiries from "./bn/enquiries.json"
import bn_assistant from "./bn/assistant.json"
import kn_kit from "./kn/kit.json"
import kn_sync from "./kn/sync.json"
import kn_device from "./kn/device.json"
import kn_cardapp from "./kn/cardapp.json"
import kn_profiles from "./kn/profiles.json"
import kn_enquiries from "./kn/enquiries.json"
import kn_assistant from "./kn/assistant.json"

type Intersection<Parts> = Parts extends readonly [infer First, ...infer Rest]
  ? First & Intersection<Rest>
  : unknown

function mergeParts<const Parts extends readonly object[]>(parts: Parts) {
  const merged: Record<string, object> = {}
  for (const [key, strings] of parts.flatMap<[string, object]>(
    Object.entries,
  )) {
    merged[key] = { ...merged[key], ...strings }
  }
  return { translation: merged as Intersection<Parts> }
}

export const RESOURCES = {
  en: mergeParts([
    en_kit,
    en_sync,
    en_device,
    en_cardapp,
    en_profiles,
    en_enquiries,
    en_assistant,
  ]),
  hi: mergeParts([
    hi_kit,
    hi_sync,
    hi_device,
    hi_cardapp,
    hi_profiles,
    hi_enquiries,
    hi_assistant,
  ]),
  mr: mergeParts([
    mr_kit,
    mr_sync,
    mr_device,
    mr_cardapp,
    mr_profiles,
    mr_enquiries,
    mr_assistant,
  ]),
  gu: mergeParts([
    gu_kit,
    gu_sync,
    gu_device,
    gu_cardapp,
    gu_profiles,
    gu_enquiries,
    gu_assistant,
  ]),
  ta: mergeParts([
    ta_kit,
    ta_sync,
    ta_device,
    ta_cardapp,
    ta_profiles,
    ta_enquiries,
    ta_assistant,
  ]),
  te: mergeParts([
    te_kit,
    te_sync,
    te_device,
    te_cardapp,
    te_profiles,
    te_enquiries,
    te_assistant,
  ]),
  bn: mergeParts([
    bn_kit,
    bn_sync,
    bn_device,
    bn_cardapp,
    bn_profiles,
    bn_enquiries,
    bn_assistant,
  ]),
  kn: mergeParts([
    kn_kit,
    kn_sync,
    kn_device,
    kn_cardapp,
    kn_profiles,
    kn_enquiries,
    kn_assistant,
  ]),
}
