import { createHash, randomUUID } from "node:crypto"
import type { ComponentType } from "react"
import { renderToStaticMarkup } from "react-dom/server"

import type { Language } from "../../rules/languages.ts"
import { BASE_STYLES } from "./base-styles.ts"
import { PageContext } from "./page-context.ts"

type PageDefinition<Props> = {
  /**
   * Renders a `Document`. Output is memoised, so it must be a pure function of
   * the language and of JSON-serialisable props.
   */
  Component: ComponentType<Props>
  /** CSS added to the base styles. The CSP blocks `style` attributes. */
  styles?: string
  /** Runs at the end of the body. It reads any data from the markup. */
  script?: string
}

export type Page<Props> = {
  id: string
  contentSecurityPolicy: string
  render: (props: Props, language: Language) => string
}

function toHashSource(text: string): string {
  return `'sha256-${createHash("sha256").update(text).digest("base64")}'`
}

export function definePage<Props extends object>({
  Component,
  styles: pageStyles = "",
  script,
}: PageDefinition<Props>): Page<Props> {
  const styles = BASE_STYLES + pageStyles
  return {
    id: randomUUID(),
    contentSecurityPolicy: [
      "default-src 'none'",
      `style-src ${toHashSource(styles)}`,
      `script-src ${script ? toHashSource(script) : "'none'"}`,
      "img-src 'self' data:",
      "form-action 'self'",
      "base-uri 'none'",
      "frame-ancestors 'none'",
    ].join("; "),
    render: (props, language) =>
      `<!doctype html>${renderToStaticMarkup(
        <PageContext value={{ language, styles, script }}>
          <Component {...props} />
        </PageContext>,
      )}`,
  }
}
