// Writes the app's PNG icons. Run with: npx tsx scripts/generate-icons.ts
import { join } from "node:path"
import sharp from "sharp"
import { COLORS } from "../backend/src/rules/design-tokens.ts"

const OUTPUT_DIRECTORY = join(import.meta.dirname, "../frontend/assets")
const { primary, accent, surface, "surface-inverse": ink } = COLORS.light

/** A tap's waves above a bridge ("setu"), in a 100 by 100 box. */
function drawMark(waveColor: string, bridgeColor: string, scale: number) {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <g fill="none" stroke="${waveColor}" stroke-width="6" stroke-linecap="round">
      <path d="M31.5 30a28 28 0 0 1 37 0"/>
      <path d="M40 39.5a15 15 0 0 1 20 0"/>
    </g>
    <path fill="${bridgeColor}" stroke="${bridgeColor}" stroke-width="2" stroke-linejoin="round"
      d="M15 56Q50 43 85 56V76H80V70a6.5 6.5 0 0 0-13 0V76H61V69a11 11 0 0 0-22 0V76H33V70a6.5 6.5 0 0 0-13 0V76H15Z"/>
  </g>`
}

function drawBackground(cornerRadius: number) {
  return `<radialGradient id="glow" cx="1" cy="0" r="1.1">
      <stop stop-color="${accent}"/><stop offset="1" stop-color="${ink}"/>
    </radialGradient>
    <rect width="100" height="100" rx="${cornerRadius}" fill="url(#glow)"/>`
}

const ICONS = [
  {
    name: "icon",
    size: 1024,
    content: drawBackground(0) + drawMark(primary, surface, 1),
  },
  // Android masks an adaptive icon to as little as its central 61%.
  {
    name: "adaptive-icon",
    size: 1024,
    content: drawMark(primary, surface, 0.66),
  },
  {
    name: "monochrome-icon",
    size: 1024,
    content: drawMark(surface, surface, 0.66),
  },
  {
    name: "notification-icon",
    size: 96,
    content: drawMark(surface, surface, 1.35),
  },
  {
    name: "splash-icon",
    size: 512,
    content: drawBackground(24) + drawMark(primary, surface, 1),
  },
]

async function writeIcons() {
  for (const { name, size, content } of ICONS) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${content}</svg>`
    await sharp(Buffer.from(svg))
      .png({ compressionLevel: 9 })
      .toFile(join(OUTPUT_DIRECTORY, `${name}.png`))
  }
}

void writeIcons()
