import { TONES } from "../rules/design-tokens.ts"
import { parseUpiLink } from "../rules/upi.ts"
import { ButtonLink } from "./kit/button.tsx"
import { Document } from "./kit/document.tsx"
import { Icon } from "./kit/icon.tsx"
import { useTranslation } from "./kit/page-context.ts"
import { definePage } from "./kit/page.tsx"
import { QrCode } from "./qr-code.tsx"

const PAYMENT_APPS = [
  {
    name: "Google Pay",
    androidPackage: "com.google.android.apps.nbu.paisa.user",
    iosUrl: "gpay://upi/pay",
  },
  {
    name: "PhonePe",
    androidPackage: "com.phonepe.app",
    iosUrl: "phonepe://pay",
  },
  { name: "Paytm", androidPackage: "net.one97.paytm", iosUrl: "paytmmp://pay" },
]

const STYLES = `
.payee{padding:8px 0 4px}
.payee-icon{display:grid;place-items:center;width:56px;height:56px;margin:0 auto 12px;border-radius:16px;background:${TONES.violet.background};color:${TONES.violet.icon};font-size:1.25rem}
.payee h1{font-size:1.75rem}
.upi-id{display:flex;flex-wrap:wrap;align-items:center;border:1px solid var(--divider);border-radius:14px;background:var(--background)}
#upi-id{flex:auto;padding:8px 0 8px 14px;text-align:left;-webkit-user-select:all;user-select:all}
#copy{display:flex;flex:none;align-items:center;gap:6px;min-height:48px;padding:0 14px;border:0;background:none;color:var(--accent);font:inherit;font-weight:600;cursor:pointer}
#copy:active{opacity:.7}
.fallback h2{font-size:1rem}
.qr-code{display:block;width:216px;max-width:100%;margin:0 auto 4px;border-radius:12px}
`

// Chrome launches an app only from a fresh navigation, and a customer who has
// chosen a language is already reading the page. The launch waits for pageshow,
// because starting a navigation aborts a page that is still loading.
const SCRIPT = `
const payLink = document.getElementById("pay")
const [navigationEntry] = performance.getEntriesByType("navigation")
if (
  payLink.dataset.autoLaunch === "true" &&
  navigationEntry.type === "navigate" &&
  !new URLSearchParams(location.search).has("lang")
) {
  addEventListener("pageshow", () => payLink.click(), { once: true })
}

const upiId = document.getElementById("upi-id")
const copyLabel = document.getElementById("copy-label")
document.getElementById("copy").addEventListener("click", async () => {
  getSelection().selectAllChildren(upiId)
  await navigator.clipboard.writeText(upiId.textContent)
  copyLabel.textContent = copyLabel.dataset.copied
})
`

type UpiPaymentProps = { upiLink: string; isAndroid: boolean }

function PaymentAppLinks({ upiLink, isAndroid }: UpiPaymentProps) {
  const query = upiLink.slice(upiLink.indexOf("?"))
  return (
    <div className="button-row">
      {PAYMENT_APPS.map(({ name, androidPackage, iosUrl }) => (
        <ButtonLink
          key={name}
          variant="secondary"
          href={
            isAndroid
              ? `intent://pay${query}#Intent;scheme=upi;package=${androidPackage};end`
              : `${iosUrl}${query}`
          }
        >
          {name}
        </ButtonLink>
      ))}
    </div>
  )
}

function UpiPayment({ upiLink, isAndroid }: UpiPaymentProps) {
  const { t } = useTranslation()
  const payee = parseUpiLink(upiLink)
  if (!payee.ok) throw new Error(`upiLink is invalid: ${payee.error}`)
  const { upiId, payeeName } = payee.value

  return (
    <Document title={t("upi.title", { payeeName })}>
      <header className="payee centered">
        <div className="payee-icon">
          <Icon name="wallet" />
        </div>
        <p className="muted">{t("upi.youArePaying")}</p>
        <h1>{payeeName}</h1>
      </header>
      <ButtonLink id="pay" href={upiLink} data-auto-launch={isAndroid}>
        {t("upi.pay")}
      </ButtonLink>
      <PaymentAppLinks upiLink={upiLink} isAndroid={isAndroid} />
      <section className="fallback card stack centered">
        <div>
          <h2>{t("upi.fallbackTitle")}</h2>
          <p className="muted small">{t("upi.fallbackDescription")}</p>
        </div>
        <div className="upi-id">
          <strong id="upi-id">{upiId}</strong>
          <button id="copy" type="button">
            <Icon name="copyOutline" />
            <span
              id="copy-label"
              aria-live="polite"
              data-copied={t("upi.copied")}
            >
              {t("upi.copy")}
            </span>
          </button>
        </div>
        <figure>
          <QrCode text={upiLink} label={t("upi.qrLabel", { payeeName })} />
          <figcaption className="muted small">
            {t("upi.scanFromAnotherPhone")}
          </figcaption>
        </figure>
      </section>
    </Document>
  )
}

export const upiPage = definePage({
  Component: UpiPayment,
  styles: STYLES,
  script: SCRIPT,
})
