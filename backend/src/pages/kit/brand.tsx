import type { ReactNode } from "react"

import { COLORS } from "../../rules/design-tokens.ts"
import { useTranslation } from "./page-context.ts"
import { addLanguageParameter } from "./page-language.ts"

const { primary, surface, "surface-inverse": ink } = COLORS.light

/** The app's icon: a tap's waves above a bridge. */
export const LOGO_URL = `data:image/svg+xml,${encodeURIComponent(
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"><rect width="100" height="100" rx="22" fill="${ink}"/><path d="M31.5 30a28 28 0 0 1 37 0M40 39.5a15 15 0 0 1 20 0" fill="none" stroke="${primary}" stroke-width="6" stroke-linecap="round"/><path d="M14 55Q50 42 86 55V77H79V70a5.5 5.5 0 0 0-11 0V77H60V69a10 10 0 0 0-20 0V77H32V70a5.5 5.5 0 0 0-11 0V77H14Z" fill="${surface}"/></svg>`,
)}`

export const BRAND_HEADER_STYLES = `
.brand-header{margin:-16px -16px 4px;padding:12px 16px 20px;border-radius:0 0 28px 28px;background:var(--header)}
.wordmark{display:flex;align-items:center;gap:8px;width:fit-content;min-height:44px;color:inherit;font-size:1.25rem;font-weight:700;letter-spacing:-.02em;text-decoration:none}
`

/** The header of TapSetu's own pages, as opposed to a business's. */
export function BrandHeader({ children }: { children: ReactNode }) {
  const { language } = useTranslation()
  return (
    <header className="brand-header stack">
      <a className="wordmark" href={addLanguageParameter("/", language)}>
        <img src={LOGO_URL} alt="" width={32} height={32} />
        TapSetu
      </a>
      {children}
    </header>
  )
}
