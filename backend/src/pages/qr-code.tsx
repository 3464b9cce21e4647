import { create as createQrCode } from "qrcode"

const QUIET_ZONE_MODULES = 4

type QrCodeProps = { text: string; label: string }

/** Black on white in both colour schemes: some scanners cannot invert. */
export function QrCode({ text, label }: QrCodeProps) {
  const { size, data } = createQrCode(text).modules
  const path = Array.from(data, (isDark, index) => {
    const x = (index % size) + QUIET_ZONE_MODULES
    const y = Math.floor(index / size) + QUIET_ZONE_MODULES
    return isDark ? `M${x} ${y}h1v1h-1z` : ""
  }).join("")
  const side = size + 2 * QUIET_ZONE_MODULES

  return (
    <svg
      className="qr-code"
      role="img"
      aria-label={label}
      viewBox={`0 0 ${side} ${side}`}
      shapeRendering="crispEdges"
    >
      <rect width={side} height={side} fill="white" />
      <path d={path} fill="black" />
    </svg>
  )
}
