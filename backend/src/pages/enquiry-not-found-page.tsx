import { Message } from "./kit/message.tsx"
import { useTranslation } from "./kit/page-context.ts"
import { definePage } from "./kit/page.tsx"

function EnquiryNotFoundPage() {
  const { t } = useTranslation()
  return (
    <Message
      icon="chatbubblesOutline"
      title={t("enquiryPage.notFoundTitle")}
      description={t("enquiryPage.notFoundDescription")}
    />
  )
}

export const enquiryNotFoundPage = definePage({
  Component: EnquiryNotFoundPage,
})
