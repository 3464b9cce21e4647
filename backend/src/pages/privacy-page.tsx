import { DELETION_DELAY_DAYS } from "../rules/account-limits.ts"
import { ButtonLink } from "./kit/button.tsx"
import { Document } from "./kit/document.tsx"
import { useTranslation } from "./kit/page-context.ts"
import { addLanguageParameter } from "./kit/page-language.ts"
import { definePage } from "./kit/page.tsx"

const SECTION_KEYS = [
  "taps",
  "enquiries",
  "owners",
  "sharing",
  "choices",
] as const

function PrivacyPage() {
  const { t, language } = useTranslation()
  return (
    <Document title={t("privacy.title")} isIndexable>
      <h1>{t("privacy.title")}</h1>
      {SECTION_KEYS.map((key) => (
        <section key={key} className="card stack">
          <h2>{t(`privacy.${key}.title`)}</h2>
          <p>{t(`privacy.${key}.text`, { dayCount: DELETION_DELAY_DAYS })}</p>
        </section>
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

export const privacyPage = definePage({ Component: PrivacyPage })
