import { DELETION_DELAY_DAYS } from "../rules/account-limits.ts"
import { BRAND_HEADER_STYLES, BrandHeader } from "./kit/brand.tsx"
import { ButtonLink } from "./kit/button.tsx"
import { Document } from "./kit/document.tsx"
import { useTranslation } from "./kit/page-context.ts"
import { addLanguageParameter } from "./kit/page-language.ts"
import { definePage } from "./kit/page.tsx"
import { TopicCard } from "./kit/topic-card.tsx"

const TOPICS = [
  { key: "taps", icon: "qrCodeOutline" },
  { key: "enquiries", icon: "chatbubblesOutline" },
  { key: "owners", icon: "storefrontOutline" },
  { key: "sharing", icon: "eyeOutline" },
  { key: "choices", icon: "optionsOutline" },
] as const

function PrivacyPage() {
  const { t, language } = useTranslation()
  return (
    <Document title={t("privacy.title")} isIndexable>
      <BrandHeader>
        <h1>{t("privacy.title")}</h1>
      </BrandHeader>
      {TOPICS.map(({ key, icon }) => (
        <TopicCard
          key={key}
          icon={icon}
          title={t(`privacy.${key}.title`)}
          text={t(`privacy.${key}.text`, { dayCount: DELETION_DELAY_DAYS })}
        />
      ))}
      <ButtonLink
        variant="secondary"
        icon="trashOutline"
        href={addLanguageParameter("/delete-account", language)}
      >
        {t("deletion.title")}
      </ButtonLink>
    </Document>
  )
}

export const privacyPage = definePage({
  Component: PrivacyPage,
  styles: BRAND_HEADER_STYLES,
})
