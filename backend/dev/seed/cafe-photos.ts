import sharp from "sharp"

function repeatShape(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join("")
}

function drawChaiGlass(x: number, y: number, scale: number): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <ellipse cy="2" rx="62" ry="10" opacity=".18"/>
    <path d="M-62-170H62L46-8Q45 0 36 0H-36Q-45 0-46-8Z" fill="#fff4e3"/>
    <path d="M-52-132H52L40-14H-40Z" fill="#c9823f"/>
    <path d="M-52-132H52L51-120H-51Z" fill="#e9b97e"/>
    <path d="M-24-96-20-22M0-96V-22M24-96 20-22" stroke="#fff" stroke-opacity=".35" stroke-width="6" stroke-linecap="round"/>
    <path d="M-20-192q-16-18 0-36t0-36M20-192q-16-18 0-36t0-36" fill="none" stroke="#fff4e3" stroke-opacity=".75" stroke-width="9" stroke-linecap="round"/>
  </g>`
}

const LOGO = `<rect width="800" height="800" fill="#2b1a0e"/>
  <circle cx="400" cy="400" r="330" fill="none" stroke="#e6aa6b" stroke-width="14"/>
  ${drawChaiGlass(400, 620, 1.7)}`

const COUNTER = `<rect width="1400" height="600" fill="#a8481a"/>
  <circle cx="860" cy="470" r="380" fill="#c2601f"/>
  <circle cx="860" cy="470" r="270" fill="#dd8a3a"/>
  ${repeatShape(14, (index) => `<path d="M${index * 100} 0h100v50a50 50 0 0 1-100 0Z" fill="${index % 2 ? "#fff4e3" : "#2b1a0e"}"/>`)}
  <rect y="500" width="1400" height="100" fill="#4a2710"/>
  <rect y="500" width="1400" height="18" fill="#6b3a17"/>
  ${repeatShape(3, (index) => drawChaiGlass(560 + index * 160, 504, 1))}
  <g transform="translate(1160 502)">
    <path d="M-84-190a84 110 0 0 1 168 0" fill="none" stroke="#2b1a0e" stroke-width="16"/>
    <path d="M-100-60-182-176l26-12 70 62Z" fill="#cfc6bb"/>
    <path d="M-120 0-92-170q4-24 30-24H62q26 0 30 24L120 0Z" fill="#e7e0d6"/>
    <path d="M40-194H62q26 0 30 24L120 0H62Z" fill="#cfc6bb"/>
    <rect x="-18" y="-220" width="36" height="26" rx="10" fill="#2b1a0e"/>
  </g>`

const CUTTING_CHAI = `<rect width="800" height="800" fill="#0f766e"/>
  <circle cx="400" cy="420" r="300" fill="#14897f"/>
  <rect y="630" width="800" height="170" fill="#0b4f4a"/>
  ${drawChaiGlass(275, 660, 1.75)}${drawChaiGlass(530, 690, 1.75)}`

const BUN_MASKA = `<rect width="800" height="800" fill="#f4c9a0"/>
  <ellipse cx="400" cy="570" rx="330" ry="110" fill="#dcae82"/>
  <ellipse cx="400" cy="550" rx="330" ry="105" fill="#fffaf2"/>
  <rect x="170" y="460" width="460" height="110" rx="55" fill="#dd9a4c"/>
  <rect x="158" y="436" width="484" height="46" rx="23" fill="#ffe487"/>
  <path d="M170 440c0-270 460-270 460 0Z" fill="#b9661f"/>
  <path d="M250 350q40-66 130-76" fill="none" stroke="#e6aa6b" stroke-width="22" stroke-linecap="round"/>
  ${repeatShape(5, (index) => `<rect x="${330 + index * 48}" y="${330 + (index % 2) * 46}" width="22" height="22" rx="6" fill="${index % 2 ? "#4d7c0f" : "#b91c1c"}"/>`)}`

const MISAL = `<rect width="800" height="800" fill="#3f2a56"/>
  <circle cx="400" cy="400" r="310" fill="#e7e0d6"/>
  <circle cx="400" cy="400" r="265" fill="#c2410c"/>
  <circle cx="400" cy="400" r="185" fill="#e07a1f"/>
  ${repeatShape(48, (index) => `<path transform="rotate(${index * 137.5} 400 400)" d="M${405 + index * 3.2} 400q22 14 12 46" fill="none" stroke="#fcd34d" stroke-width="13" stroke-linecap="round"/>`)}
  ${repeatShape(16, (index) => `<rect transform="rotate(${index * 97} 400 400)" x="${415 + index * 9}" y="390" width="26" height="26" rx="8" fill="${index % 2 ? "#4d7c0f" : "#fdf2f8"}"/>`)}
  <path d="M540 660a100 100 0 0 0 170-105Z" fill="#e4ef8a" stroke="#a3c13a" stroke-width="14" stroke-linejoin="round"/>`

function renderPng(shapes: string, width: number, height: number) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`
  return sharp(Buffer.from(svg)).png().toBuffer()
}

/** The café's logo, its cover and three dishes. */
export function drawCafePhotos(): Promise<Buffer[]> {
  return Promise.all([
    renderPng(LOGO, 800, 800),
    renderPng(COUNTER, 1400, 600),
    renderPng(CUTTING_CHAI, 800, 800),
    renderPng(BUN_MASKA, 800, 800),
    renderPng(MISAL, 800, 800),
  ])
}
