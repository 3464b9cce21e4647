import { TONES, type Tone } from "../rules/design-tokens.ts"
import { BRAND_HEADER_STYLES, BrandHeader } from "./kit/brand.tsx"
import { Document } from "./kit/document.tsx"
import { Icon, type IconName } from "./kit/icon.tsx"
import { LinkRow } from "./kit/link-row.tsx"
import { Illustration } from "./kit/message.tsx"
import { useTranslation } from "./kit/page-context.ts"
import { addLanguageParameter } from "./kit/page-language.ts"
import { definePage } from "./kit/page.tsx"
import { TopicCard } from "./kit/topic-card.tsx"

const DESTINATION_TILES: { icon: IconName; tone: Tone }[] = [
  { icon: "star", tone: "amber" },
  { icon: "wallet", tone: "violet" },
  { icon: "logoWhatsapp", tone: "green" },
  { icon: "logoInstagram", tone: "pink" },
  { icon: "restaurant", tone: "orange" },
]

const TILE_COLOR_STYLES = DESTINATION_TILES.map(
  ({ tone }) =>
    `.${tone}{background:${TONES[tone].background};color:${TONES[tone].icon}}`,
).join("")

const STYLES = `
.illustration{margin:0 auto}
.illustration-card .icon{transform:rotate(90deg)}
.tiles{display:flex;justify-content:center;gap:10px;margin:4px 0}
.tile{display:grid;place-items:center;width:46px;height:46px;border:3px solid var(--surface);border-radius:14px}
h1{font-size:1.5rem}
`

function HomePage() {
  const { t, language } = useTranslation()
  return (
    <Document
      title={`TapSetu · ${t("home.title")}`}
      isIndexable
      head={<meta name="description" content={t("home.description")} />}
    >
      <BrandHeader>
        <Illustration icon="wifi" />
        <div className="tiles">
          {DESTINATION_TILES.map(({ icon, tone }) => (
            <span key={icon} className={`tile ${tone}`}>
              <Icon name={icon} />
            </span>
          ))}
        </div>
        <h1 className="centered">{t("home.title")}</h1>
        <p className="muted centered">{t("home.description")}</p>
      </BrandHeader>
      <TopicCard
        icon="qrCodeOutline"
        title={t("home.activationTitle")}
        text={t("home.activationText")}
      />
      <ul className="card rows">
        <LinkRow
          href={addLanguageParameter("/privacy", language)}
          icon="shieldCheckmarkOutline"
          label={t("privacy.title")}
        />
        <LinkRow
          href={addLanguageParameter("/delete-account", language)}
          icon="trashOutline"
          label={t("deletion.title")}
        />
      </ul>
    </Document>
  )
}

export const homePage = definePage({
  Component: HomePage,
  styles: BRAND_HEADER_STYLES + STYLES + TILE_COLOR_STYLES,
})
