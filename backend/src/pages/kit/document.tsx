import { use, type ReactNode } from "react"

import { COLORS } from "../../rules/design-tokens.ts"
import { LOGO_URL } from "./brand.tsx"
import { PageContext } from "./page-context.ts"
import { PageFooter } from "./page-footer.tsx"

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
        {/* An inline icon saves the request for /favicon.ico. */}
        <link rel="icon" href={LOGO_URL} />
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
