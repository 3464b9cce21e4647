import assistant from "./en/assistant.json"
import cardapp from "./en/cardapp.json"
import device from "./en/device.json"
import enquiries from "./en/enquiries.json"
import kit from "./en/kit.json"
import profiles from "./en/profiles.json"
import sync from "./en/sync.json"

type Intersection<Parts> = Parts extends readonly [infer First, ...infer Rest]
  ? First & Intersection<Rest>
  : unknown

const parts = [
  kit,
  sync,
  device,
  cardapp,
  profiles,
  enquiries,
  assistant,
] as const

const merged: Record<string, object> = {}
for (const [key, strings] of parts.flatMap<[string, object]>(Object.entries)) {
  merged[key] = { ...merged[key], ...strings }
}

export const RESOURCES = {
  en: { translation: merged as Intersection<typeof parts> },
}
