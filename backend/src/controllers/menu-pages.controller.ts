import type { RequestHandler } from "express"
import type { Dependencies } from "../dependencies.ts"
import { sendPage } from "../pages/kit/send-page.ts"
import { menuPage, menuUnavailablePage } from "../pages/menu-page.tsx"
import { findVisibleMenu } from "../repositories/menus.repository.ts"
import { idParamsSchema } from "../schemas/common.schemas.ts"

export function createMenuPageHandler({ pool }: Dependencies): RequestHandler {
  return async (request, response) => {
    const { data: params } = idParamsSchema.safeParse(request.params)
    const menu = params && (await findVisibleMenu(pool, params.id))
    if (menu) sendPage(response, menuPage, menu)
    else sendPage(response, menuUnavailablePage, {}, 404)
  }
}
