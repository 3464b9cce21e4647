import {
  createMenu,
  getMenus,
  removeMenu,
  updateMenu,
} from "../controllers/menus.controller.ts"
import { defineRoute } from "../lib/route.ts"
import { createListSchema, idParamsSchema } from "../schemas/common.schemas.ts"
import {
  menuCreationSchema,
  menuSchema,
  menuUpdateSchema,
} from "../schemas/menus.schemas.ts"

export const menuRoutes = [
  defineRoute({
    method: "get",
    path: "/menus",
    operationId: "listMenus",
    summary: "List the owner's hosted menus",
    access: "owner",
    response: createListSchema(menuSchema),
    handler: getMenus,
  }),
  defineRoute({
    method: "post",
    path: "/menus",
    operationId: "createMenu",
    summary: "Create a hosted menu from uploaded files",
    access: "owner",
    isIdempotent: true,
    body: menuCreationSchema,
    response: menuSchema,
    status: 201,
    errorStatuses: [409],
    handler: createMenu,
  }),
  defineRoute({
    method: "patch",
    path: "/menus/{id}",
    operationId: "updateMenu",
    summary: "Rename a menu or replace its files on every card that uses it",
    access: "owner",
    isIdempotent: true,
    params: idParamsSchema,
    body: menuUpdateSchema,
    response: menuSchema,
    errorStatuses: [409],
    handler: updateMenu,
  }),
  defineRoute({
    method: "delete",
    path: "/menus/{id}",
    operationId: "deleteMenu",
    summary: "Delete a menu that no card uses",
    access: "owner",
    isIdempotent: true,
    params: idParamsSchema,
    errorStatuses: [409],
    handler: removeMenu,
  }),
]
