import { DELETION_DELAY_DAYS } from "../rules/account-limits.ts"
import { Button } from "./kit/button.tsx"
import { Document } from "./kit/document.tsx"
import { FormField } from "./kit/form-field.tsx"
import { Message } from "./kit/message.tsx"
import { useTranslation } from "./kit/page-context.ts"
import { definePage } from "./kit/page.tsx"

type DeletionPageProps = {
  /** The rejected value of a submitted form. */
  invalidPhone?: string
}

function DeletionPage({ invalidPhone }: DeletionPageProps) {
  const { t } = useTranslation()
  return (
    <Document title={t("deletion.title")} isIndexable>
      <h1>{t("deletion.title")}</h1>
      <p className="muted">
        {t("deletion.consequences", { dayCount: DELETION_DELAY_DAYS })}
      </p>
      <section className="card stack">
        <h2>{t("deletion.inAppTitle")}</h2>
        <p>{t("deletion.inAppText")}</p>
      </section>
      <form className="card stack" method="post">
        <h2>{t("deletion.formTitle")}</h2>
        <p>{t("deletion.formText")}</p>
        <FormField
          name="phone"
          type="tel"
          autoComplete="tel"
          required
          label={t("deletion.phoneLabel")}
          defaultValue={invalidPhone}
          error={
            invalidPhone === undefined ? undefined : t("deletion.invalidPhone")
          }
        />
        <Button type="submit">{t("deletion.submit")}</Button>
      </form>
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

export const deletionPage = definePage({ Component: DeletionPage })
export const deletionRequestedPage = definePage({
  Component: DeletionRequestedPage,
})
