import { EnquiryForm, type EnquiryFormProps } from "./enquiry-form.tsx"
import { ButtonLink } from "./kit/button.tsx"
import { Document } from "./kit/document.tsx"
import { FORM_SCRIPT } from "./kit/form-script.ts"
import { Icon } from "./kit/icon.tsx"
import { useTranslation } from "./kit/page-context.ts"
import { addLanguageParameter } from "./kit/page-language.ts"
import { definePage } from "./kit/page.tsx"

type EnquiryErrorPageProps = EnquiryFormProps & {
  failure: "invalid" | "rateLimited" | "serviceUnavailable"
  retryAfterMinutes?: number
}

function EnquiryErrorPage({
  failure,
  retryAfterMinutes,
  ...formProps
}: EnquiryErrorPageProps) {
  const { t, language } = useTranslation()
  const { slug, businessName } = formProps
  const profilePath = `/p/${slug}`

  return (
    <Document title={t("enquiryForm.notSent")} path={profilePath}>
      <h1>{businessName}</h1>
      <div className="notice" role="alert">
        <Icon name="alertCircle" />
        <div>
          <strong>{t("enquiryForm.notSent")}</strong>
          <p>
            {t(`enquiryForm.failures.${failure}`, { count: retryAfterMinutes })}
          </p>
        </div>
      </div>
      <EnquiryForm {...formProps} />
      <ButtonLink
        variant="secondary"
        icon="arrowBack"
        href={addLanguageParameter(profilePath, language)}
      >
        {t("enquiryForm.backToProfile", { businessName })}
      </ButtonLink>
    </Document>
  )
}

export const enquiryErrorPage = definePage({
  Component: EnquiryErrorPage,
  script: FORM_SCRIPT,
})
