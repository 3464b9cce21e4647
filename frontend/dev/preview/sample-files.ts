import type { LocalFile, LocalPhoto } from "@/services/device/types/files"
import { SAMPLE_VISITING_CARD_LINES } from "../fakes/fake-files"

const WIDTH = 1400
const HEIGHT = 900

const SAMPLE_PDF = `%PDF-1.4
1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj
2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj
3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 420 595]/Contents 4 0 R/Resources<</Font<</F1<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>>>endobj
4 0 obj<</Length 46>>stream
BT /F1 28 Tf 60 500 Td (Chai Katta menu) Tj ET
endstream endobj
trailer<</Root 1 0 R>>
%%EOF
`

export function createSamplePdf(): LocalFile {
  const blob = new Blob([SAMPLE_PDF], { type: "application/pdf" })
  return toLocalFile(blob, "menu.pdf")
}

/** The camera sees a visiting card; the gallery holds pictures of a cup. */
export async function createSamplePhoto(
  index: number,
  source: "camera" | "gallery",
): Promise<LocalPhoto> {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT)
  const context = canvas.getContext("2d")
  if (!context) throw new Error("The browser provides no 2d canvas context")

  if (source === "camera") drawVisitingCard(context)
  else drawCup(context, (index * 47 - 20) % 360)

  const blob = await canvas.convertToBlob({ type: "image/jpeg" })
  const file = toLocalFile(blob, `photo-${index}.jpg`)
  return { ...file, width: WIDTH, height: HEIGHT }
}

function toLocalFile(blob: Blob, name: string): LocalFile {
  const uri = URL.createObjectURL(blob)
  return { uri, name, mimeType: blob.type, byteLength: blob.size }
}

function drawVisitingCard(context: OffscreenCanvasRenderingContext2D) {
  context.fillStyle = "#fdfcf7"
  context.fillRect(0, 0, WIDTH, HEIGHT)
  context.fillStyle = "#14532d"
  context.fillRect(0, 0, 48, HEIGHT)
  SAMPLE_VISITING_CARD_LINES.forEach((line, lineIndex) => {
    context.font = lineIndex < 2 ? "bold 72px sans-serif" : "52px sans-serif"
    context.fillText(line, 140, 200 + lineIndex * 110)
  })
}

function drawCup(context: OffscreenCanvasRenderingContext2D, hue: number) {
  function fillEllipse(color: string, y: number, width: number) {
    context.fillStyle = color
    context.beginPath()
    context.ellipse(WIDTH / 2, y, width, width, 0, 0, 2 * Math.PI)
    context.fill()
  }
  const gradient = context.createLinearGradient(0, 0, WIDTH, HEIGHT)
  gradient.addColorStop(0, `hsl(${hue} 60% 62%)`)
  gradient.addColorStop(1, `hsl(${hue} 65% 28%)`)
  context.fillStyle = gradient
  context.fillRect(0, 0, WIDTH, HEIGHT)

  fillEllipse("#00000033", HEIGHT / 2 + 16, 340)
  fillEllipse("#f3ece2", HEIGHT / 2, 330)
  context.fillStyle = "#ffffff"
  context.fillRect(WIDTH / 2, HEIGHT / 2 - 32, 310, 64)
  fillEllipse("#ffffff", HEIGHT / 2, 220)
  fillEllipse("#b9773a", HEIGHT / 2, 185)
}
