import { DELETION_DELAY_DAYS } from "../rules/account-limits.ts"
import { BRAND_HEADER_STYLES, BrandHeader } from "./kit/brand.tsx"
import { Button } from "./kit/button.tsx"
import { Document } from "./kit/document.tsx"
import { FormField } from "./kit/form-field.tsx"
import { FORM_SCRIPT } from "./kit/form-script.ts"
import { Icon } from "./kit/icon.tsx"
import { Message } from "./kit/message.tsx"
import { useTranslation } from "./kit/page-context.ts"
import { definePage } from "./kit/page.tsx"
import { TopicCard } from "./kit/topic-card.tsx"

type DeletionPageProps = {
  /** The rejected value of a submitted form. */
  invalidPhone?: string
}

function DeletionPage({ invalidPhone }: DeletionPageProps) {
  const { t } = useTranslation()
  return (
    <Document title={t("deletion.title")} isIndexable>
      <BrandHeader>
        <h1>{t("deletion.title")}</h1>
      </BrandHeader>
      <p className="notice">
        <Icon name="warningOutline" />
        {t("deletion.consequences", { dayCount: DELETION_DELAY_DAYS })}
      </p>
      <TopicCard
        icon="phonePortraitOutline"
        title={t("deletion.inAppTitle")}
        text={t("deletion.inAppText")}
      />
      <TopicCard
        icon="callOutline"
        title={t("deletion.formTitle")}
        text={t("deletion.formText")}
      >
        <form className="stack" method="post">
          <FormField
            name="phone"
            type="tel"
            autoComplete="tel"
            autoFocus={invalidPhone !== undefined}
            required
            label={t("deletion.phoneLabel")}
            defaultValue={invalidPhone}
            error={
              invalidPhone === undefined
                ? undefined
                : t("deletion.invalidPhone")
            }
          />
          <Button type="submit">{t("deletion.submit")}</Button>
        </form>
      </TopicCard>
    </Document>
  )
}

function DeletionRequestedPage() {
  const { t } = useTranslation()
  return (
    <Message
      icon="checkmarkCircleOutline"
      title={t("deletion.receivedTitle")}
      description={t("deletion.receivedText")}
    />
  )
}

export const deletionPage = definePage({
  Component: DeletionPage,
  styles: BRAND_HEADER_STYLES,
  script: FORM_SCRIPT,
})
export const deletionRequestedPage = definePage({
  Component: DeletionRequestedPage,
})
