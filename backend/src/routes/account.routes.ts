import {
  getAccount,
  requestAccountDeletion,
  restoreAccount,
  updateAccount,
} from "../controllers/account.controller.ts"
import { defineRoute } from "../lib/route.ts"
import { userSchema, userUpdateSchema } from "../schemas/account.schemas.ts"

export const accountRoutes = [
  defineRoute({
    method: "get",
    path: "/me",
    operationId: "getAccount",
    summary: "Get the signed-in user",
    access: "account",
    response: userSchema,
    handler: getAccount,
  }),
  defineRoute({
    method: "patch",
    path: "/me",
    operationId: "updateAccount",
    summary: "Change the user's name, language or preferences",
    access: "account",
    body: userUpdateSchema,
    response: userSchema,
    handler: updateAccount,
  }),
  defineRoute({
    method: "delete",
    path: "/me",
    operationId: "requestAccountDeletion",
    summary: "Close the account and schedule its data for deletion",
    access: "account",
    handler: requestAccountDeletion,
  }),
  defineRoute({
    method: "post",
    path: "/me/restore",
    operationId: "restoreAccount",
    summary: "Cancel a pending deletion",
    access: "account",
    response: userSchema,
    handler: restoreAccount,
  }),
]
