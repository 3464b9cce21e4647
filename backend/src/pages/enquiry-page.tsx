import type { CustomerEnquiry } from "../repositories/customer-enquiries.repository.ts"
import { INDIA_TIME_ZONE } from "../rules/india-time.ts"
import type { EnquiryState } from "../schemas/enquiries.schemas.ts"
import { ButtonLink } from "./kit/button.tsx"
import { Document } from "./kit/document.tsx"
import { Icon, type IconName } from "./kit/icon.tsx"
import { useTranslation } from "./kit/page-context.ts"
import { addLanguageParameter } from "./kit/page-language.ts"
import { definePage } from "./kit/page.tsx"

const STYLES = `
.status{display:flex;flex-direction:column;align-items:center;gap:6px;padding:24px 8px 12px;text-align:center;text-wrap:balance}
.status .icon-circle{width:72px;height:72px;margin-bottom:8px;background:var(--surface-inverse);color:var(--primary);font-size:1.75rem}
.thread{margin-bottom:8px;padding:0;list-style:none}
.bubble{align-self:flex-start;max-width:88%;padding:12px 14px;border-bottom-left-radius:4px}
.bubble.sent{align-self:flex-end;border-radius:16px 16px 4px;background:var(--header)}
.bubble strong{color:var(--accent)}
`

const ICON_BY_STATE: Record<EnquiryState, IconName> = {
  new: "checkmark",
  replied: "chatbubbles",
  closed: "checkmarkDone",
}

type BubbleProps = { author: string; text: string; at: string; isSent?: true }

function Bubble({ author, text, at, isSent }: BubbleProps) {
  const { language } = useTranslation()
  const time = new Date(at).toLocaleString(`${language}-IN`, {
    day: "numeric",
    month: "short",
    hour: "numeric",
    minute: "2-digit",
    numberingSystem: "latn",
    timeZone: INDIA_TIME_ZONE,
  })

  return (
    <li className={isSent ? "card bubble sent" : "card bubble"}>
      <strong className="small">{author}</strong>
      <p className="multiline">{text}</p>
      <time className="muted small" dateTime={at}>
        {time}
      </time>
    </li>
  )
}

function EnquiryPage({
  profileName: businessName,
  profileSlug,
  message,
  state,
  replies,
  createdAt,
}: CustomerEnquiry) {
  const { t, language } = useTranslation()
  const title = t(`enquiryPage.title.${state}`)

  return (
    <Document title={`${title} · ${businessName}`}>
      <header className="status">
        <span className="icon-circle">
          <Icon name={ICON_BY_STATE[state]} />
        </span>
        <h1>{title}</h1>
        <p className="muted">
          {t(`enquiryPage.description.${state}`, { businessName })}
        </p>
      </header>
      <ol className="stack thread" aria-label={t("enquiryPage.conversation")}>
        <Bubble
          author={t("enquiryPage.you")}
          text={message}
          at={createdAt}
          isSent
        />
        {replies.map((reply, index) => (
          <Bubble key={index} author={businessName} {...reply} />
        ))}
      </ol>
      {state !== "closed" && (
        <>
          <p className="notice">
            <Icon name="bookmarkOutline" />
            {t("enquiryPage.keepLink")}
          </p>
          <ButtonLink icon="refresh" href={addLanguageParameter("", language)}>
            {t("enquiryPage.checkForReply")}
          </ButtonLink>
        </>
      )}
      {profileSlug && (
        <ButtonLink
          variant="secondary"
          icon="arrowBack"
          href={addLanguageParameter(`/p/${profileSlug}`, language)}
        >
          {t("enquiryForm.backToProfile", { businessName })}
        </ButtonLink>
      )}
    </Document>
  )
}

export const enquiryPage = definePage({
  Component: EnquiryPage,
  styles: STYLES,
})
