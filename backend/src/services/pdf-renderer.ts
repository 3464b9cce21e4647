// The child process of renderPdfPages. It reads a PDF from standard input and
// writes 01.jpg, 02.jpg and so on to the directory that its argument names.
import { join } from "node:path"
import { buffer } from "node:stream/consumers"
import { PDFiumLibrary } from "@hyzyla/pdfium"
import sharp from "sharp"

const MAX_PAGE_COUNT = 20
const LONG_EDGE_PIXELS = 2560

const [outputDirectory = "."] = process.argv.slice(2)
const library = await PDFiumLibrary.init()
const document = await library.loadDocument(await buffer(process.stdin))
const pageCount = document.getPageCount()
if (pageCount > MAX_PAGE_COUNT) {
  throw new Error(`pageCount ${pageCount} exceeds ${MAX_PAGE_COUNT}`)
}

for (const page of document.pages()) {
  const { originalWidth, originalHeight } = page.getOriginalSize()
  const scale = LONG_EDGE_PIXELS / Math.max(originalWidth, originalHeight)
  const { data, width, height } = await page.render({ scale, render: "bitmap" })
  const fileName = `${String(page.number + 1).padStart(2, "0")}.jpg`
  await sharp(data, { raw: { width, height, channels: 4 } })
    .jpeg({ quality: 92 })
    .toFile(join(outputDirectory, fileName))
}
