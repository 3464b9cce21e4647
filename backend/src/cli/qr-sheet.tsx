import { renderToStaticMarkup } from "react-dom/server"
import { QrCode } from "../pages/qr-code.tsx"
import { formatCardCode } from "../rules/card-code.ts"

type SheetCard = { code: string; qrUrl: string }

// Four columns and five rows of 47 x 55 mm labels fill an A4 page.
const SHEET_STYLES = `
  @page { size: A4; margin: 10mm }
  body { margin: 0; color: black; background: white; font-family: system-ui, sans-serif }
  main { display: grid; grid-template-columns: repeat(4, 47mm) }
  figure {
    box-sizing: border-box; height: 55mm; margin: 0; padding-top: 2mm;
    outline: 0.1mm dashed gray; text-align: center; break-inside: avoid;
  }
  svg { display: block; width: 40mm; height: 40mm; margin: 0 auto }
  code { display: block; font: bold 11pt ui-monospace, monospace }
  small { font-size: 7pt }
`

/** A self-contained HTML page of labels, to print on A4 at 100% scale. */
export function renderQrSheet(cards: SheetCard[]): string {
  const markup = renderToStaticMarkup(
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <title>TapSetu QR labels</title>
        <style>{SHEET_STYLES}</style>
      </head>
      <body>
        <main>
          {cards.map(({ code, qrUrl }) => (
            <figure key={code}>
              <QrCode text={qrUrl} label={qrUrl} />
              <figcaption>
                <code>{formatCardCode(code)}</code>
                <small>{new URL(qrUrl).host}</small>
              </figcaption>
            </figure>
          ))}
        </main>
      </body>
    </html>,
  )
  return `<!doctype html>${markup}`
}
