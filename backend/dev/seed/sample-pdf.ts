/**
 * Builds an A5 PDF of identical pages from ASCII text without brackets or
 * backslashes.
 */
export function createSamplePdf(
  title: string,
  lines: string[],
  pageCount = 1,
): Buffer {
  const content = [
    "0.98 0.88 0.73 rg 0 485 420 110 re f 0.17 0.1 0.05 rg",
    `BT /F1 28 Tf 36 528 Td (${title}) Tj /F1 14 Tf 30 TL 0 -60 Td`,
    ...lines.map((line) => `(${line}) '`),
    "ET",
  ].join("\n")
  const objects = [
    "<< /Type /Catalog /Pages 2 0 R >>",
    `<< /Type /Pages /Kids [${"3 0 R ".repeat(pageCount)}] /Count ${pageCount} >>`,
    "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 420 595] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>",
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
  ]

  let body = "%PDF-1.4\n"
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, "0")} 00000 n \n`
    body += `${index + 1} 0 obj\n${object}\nendobj\n`
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`
  return Buffer.from(body + crossReferences + trailer)
}
