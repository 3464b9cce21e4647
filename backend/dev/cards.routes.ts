import { Router } from "express"
import type { Dependencies } from "../src/dependencies.ts"
import { buildCardLink } from "../src/rules/card-code.ts"
import type { UnassignedCard } from "../src/schemas/cards.schemas.ts"

const MAX_CARD_COUNT = 50

/** Lists cards that are ready to activate, for the fake camera. */
export function createDevCardRouter({ pool, config }: Dependencies): Router {
  return Router().get("/dev/cards", async (_request, response) => {
    const { rows } = await pool.query<UnassignedCard>(
      `SELECT code, kind FROM cards
       WHERE owner_id IS NULL AND reserved_phone IS NULL
       ORDER BY code LIMIT $1`,
      [MAX_CARD_COUNT],
    )
    const items = rows.map((card) => ({
      ...card,
      url: buildCardLink(config.publicBaseUrl, card.code, "qr"),
    }))
    response.json({ items })
  })
}
