import { ButtonLink } from "../src/pages/kit/button.tsx"
import { Document } from "../src/pages/kit/document.tsx"
import { definePage } from "../src/pages/kit/page.tsx"
import { TEST_LOGINS } from "./test-logins.ts"

function TestLogins({ state }: { state: string }) {
  return (
    <Document title="Test logins">
      <h1>Test logins</h1>
      {TEST_LOGINS.map(({ subject, displayName, description }) => (
        <section key={subject} className="card stack">
          <p className="muted">{description}</p>
          <ButtonLink
            href={`/auth/callback?${new URLSearchParams({ code: subject, state })}`}
          >
            {displayName}
          </ButtonLink>
        </section>
      ))}
    </Document>
  )
}

export const testLoginsPage = definePage({ Component: TestLogins })
