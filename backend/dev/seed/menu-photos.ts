import sharp from "sharp"

type MenuSection = { title: string; items: [name: string, price: number][] }

const MENU_SECTIONS: MenuSection[] = [
  {
    title: "Chai and coffee",
    items: [
      ["Cutting chai", 15],
      ["Masala chai", 25],
      ["Ginger chai", 25],
      ["Irani chai", 35],
      ["Kulhad chai", 40],
      ["Filter coffee", 40],
      ["Cold coffee", 70],
      ["Kokum sherbet", 45],
    ],
  },
  {
    title: "Breakfast and snacks",
    items: [
      ["Bun maska", 35],
      ["Kanda poha", 40],
      ["Vada pav", 25],
      ["Misal pav", 90],
      ["Sabudana vada", 60],
      ["Kothimbir vadi", 70],
      ["Thalipeeth", 80],
      ["Cheese toast", 75],
    ],
  },
]

function drawMenuPage({ title, items }: MenuSection): string {
  const rows = items.map(([name, price], index) => {
    const y = 560 + index * 116
    return `<text x="110" y="${y}">${name}</text>
      <text x="1090" y="${y}" text-anchor="end" font-weight="700">₹${price}</text>
      <path d="M110 ${y + 40}H1090" stroke="#e3d3bd" stroke-width="3"/>`
  })
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1550"
      font-family="Noto Serif, serif" font-size="52" fill="#2b1a0e">
    <rect width="1200" height="1550" fill="#fff6e6"/>
    <rect width="1200" height="290" fill="#7c2d12"/>
    <text x="600" y="185" text-anchor="middle" font-size="112" font-weight="700" fill="#f9e1b9">Chai Katta</text>
    <text x="110" y="420" font-size="64" font-weight="700" fill="#9a3412">${title}</text>
    ${rows.join("")}
  </svg>`
}

export function drawMenuPhotos(): Promise<Buffer[]> {
  return Promise.all(
    MENU_SECTIONS.map((section) =>
      sharp(Buffer.from(drawMenuPage(section)))
        .jpeg()
        .toBuffer(),
    ),
  )
}
