import type {
  MenuImage,
  VisibleMenu,
} from "../repositories/menus.repository.ts"
import { TONES } from "../rules/design-tokens.ts"
import { getMediaPath } from "../rules/media.ts"
import { ButtonLink } from "./kit/button.tsx"
import { Document } from "./kit/document.tsx"
import { Icon } from "./kit/icon.tsx"
import { Message } from "./kit/message.tsx"
import { useTranslation } from "./kit/page-context.ts"
import { definePage } from "./kit/page.tsx"

const ZOOM_FACTOR = 2.5

const STYLES = `
.menu-header{display:flex;align-items:center;gap:12px}
.menu-header h1{font-size:1.375rem}
.menu-icon{display:grid;flex:none;place-items:center;width:48px;height:48px;border-radius:14px;background:${TONES.orange.background};color:${TONES.orange.icon};font-size:1.125rem}
.menu-viewport{overflow:auto;border-radius:16px;background:var(--surface-muted);box-shadow:0 1px 3px #0000001f;cursor:zoom-in}
.menu-viewport img{width:100%;max-width:none;height:auto}
.zoomed{cursor:zoom-out}
.zoomed img{width:${ZOOM_FACTOR * 100}%}
figcaption{display:flex;align-items:center;justify-content:space-between;padding-left:4px}
.zoom-button{display:flex;align-items:center;gap:6px;min-height:44px;padding:0 12px;border:0;border-radius:22px;background:none;color:var(--accent);font:inherit;font-weight:600;cursor:pointer}
.zoom-button[aria-pressed=true]{background:var(--accent-tint)}
`

// Pinching is the browser's own zoom. A tap enlarges one page inside its frame
// and scrolls so that the tapped point stays under the finger. Either loads
// the large size.
const SCRIPT = `
for (const figure of document.querySelectorAll("figure")) {
  const viewport = figure.querySelector(".menu-viewport")
  const button = figure.querySelector("button")
  const image = figure.querySelector("img")
  function loadLargeImage() {
    if (!image.src.endsWith(image.dataset.largeSrc)) {
      image.src = image.dataset.largeSrc
    }
  }
  function toggleZoom(x, y) {
    loadLargeImage()
    const height = viewport.offsetHeight
    const isZoomed = viewport.classList.toggle("zoomed")
    viewport.style.height = isZoomed ? height + "px" : ""
    viewport.scrollTo(x * ${ZOOM_FACTOR - 1}, y * ${ZOOM_FACTOR - 1})
    button.setAttribute("aria-pressed", isZoomed)
  }
  viewport.addEventListener("click", (event) =>
    toggleZoom(event.offsetX, event.offsetY),
  )
  button.addEventListener("click", () => toggleZoom(0, 0))
  visualViewport.addEventListener("resize", () => {
    if (visualViewport.scale > 1) loadLargeImage()
  })
}
`

type MenuFigureProps = { image: MenuImage; index: number; imageCount: number }

function MenuFigure({ image, index, imageCount }: MenuFigureProps) {
  const { t } = useTranslation()
  const label = t("menu.pageNumber", { number: index + 1, total: imageCount })
  return (
    <figure>
      <div className="menu-viewport" tabIndex={0}>
        <img
          src={getMediaPath(image.key, "medium")}
          data-large-src={getMediaPath(image.key, "large")}
          alt={label}
          width={image.width}
          height={image.height}
          loading={index === 0 ? "eager" : "lazy"}
        />
      </div>
      <figcaption className="muted small">
        {label}
        <button className="zoom-button" type="button" aria-pressed="false">
          <Icon name="searchOutline" />
          {t("menu.zoom")}
        </button>
      </figcaption>
    </figure>
  )
}

function HostedMenu({ name, pdfKey, images }: VisibleMenu) {
  const { t } = useTranslation()
  if (pdfKey && images.length === 0) {
    return (
      <Message
        icon="restaurant"
        title={name}
        description={t("menu.pdfDescription")}
      >
        <ButtonLink href={getMediaPath(pdfKey)} icon="documentTextOutline">
          {t("menu.openPdf")}
        </ButtonLink>
      </Message>
    )
  }

  return (
    <Document title={name}>
      <header className="menu-header">
        <div className="menu-icon">
          <Icon name="restaurant" />
        </div>
        <div>
          <h1>{name}</h1>
          <p className="muted small">{t("menu.zoomHint")}</p>
        </div>
      </header>
      {images.map((image, index) => (
        <MenuFigure
          key={image.key}
          image={image}
          index={index}
          imageCount={images.length}
        />
      ))}
      {pdfKey && (
        <ButtonLink
          href={getMediaPath(pdfKey)}
          variant="secondary"
          icon="documentTextOutline"
        >
          {t("menu.openOriginal")}
        </ButtonLink>
      )}
    </Document>
  )
}

function MenuUnavailable() {
  const { t } = useTranslation()
  return (
    <Message
      icon="restaurant"
      title={t("menu.unavailableTitle")}
      description={t("menu.unavailableDescription")}
    />
  )
}

export const menuPage = definePage({
  Component: HostedMenu,
  styles: STYLES,
  script: SCRIPT,
})

export const menuUnavailablePage = definePage({ Component: MenuUnavailable })
