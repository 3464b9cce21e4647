import { use, type ReactNode } from "react"

import { COLORS } from "../../rules/design-tokens.ts"
import { PageContext } from "./page-context.ts"
import { PageFooter } from "./page-footer.tsx"

// An inline icon also saves the browser's request for /favicon.ico.
const FAVICON_URL = `data:image/svg+xml,${encodeURIComponent(
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32"><rect width="32" height="32" rx="8" fill="${COLORS.light["surface-inverse"]}"/><path d="M7 22a9 9 0 0 1 18 0M13 22a3 3 0 0 1 6 0" fill="none" stroke="${COLORS.light.primary}" stroke-width="3" stroke-linecap="round"/></svg>`,
)}`

type DocumentProps = {
  title: string
  /** Target of the language links. The default is the current path. */
  path?: string
  isIndexable?: boolean
  /** Additional elements for the head. */
  head?: ReactNode
  children: ReactNode
}

export function Document({
  title,
  path = "",
  isIndexable = false,
  head,
  children,
}: DocumentProps) {
  const { language, styles, script } = use(PageContext)
  return (
    <html lang={language}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <title>{title}</title>
        {!isIndexable && <meta name="robots" content="noindex" />}
        {Object.entries(COLORS).map(([scheme, colors]) => (
          <meta
            key={scheme}
            name="theme-color"
            media={`(prefers-color-scheme:${scheme})`}
            content={colors.background}
          />
        ))}
        {head}
        <link rel="icon" href={FAVICON_URL} />
        <style dangerouslySetInnerHTML={{ __html: styles }} />
      </head>
      <body>
        <main>{children}</main>
        <PageFooter path={path} />
        {script && <script dangerouslySetInnerHTML={{ __html: script }} />}
      </body>
    </html>
  )
}
