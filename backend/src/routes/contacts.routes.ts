import {
  createContact,
  deleteContact,
  listContacts,
  updateContact,
} from "../controllers/contacts.controller.ts"
import { defineRoute } from "../lib/route.ts"
import { createListSchema, idParamsSchema } from "../schemas/common.schemas.ts"
import {
  contactCreateSchema,
  contactListQuerySchema,
  contactSchema,
  contactUpdateSchema,
} from "../schemas/contacts.schemas.ts"

export const contactRoutes = [
  defineRoute({
    method: "get",
    path: "/contacts",
    operationId: "listContacts",
    summary: "List the owner's contacts, 1,000 a page",
    access: "owner",
    query: contactListQuerySchema,
    response: createListSchema(contactSchema),
    handler: listContacts,
  }),
  defineRoute({
    method: "post",
    path: "/contacts",
    operationId: "createContact",
    summary: "Add a contact",
    access: "owner",
    isIdempotent: true,
    body: contactCreateSchema,
    response: contactSchema,
    status: 201,
    errorStatuses: [409],
    handler: createContact,
  }),
  defineRoute({
    method: "patch",
    path: "/contacts/{id}",
    operationId: "updateContact",
    summary: "Edit a contact",
    access: "owner",
    isIdempotent: true,
    params: idParamsSchema,
    body: contactUpdateSchema,
    response: contactSchema,
    errorStatuses: [409],
    handler: updateContact,
  }),
  defineRoute({
    method: "delete",
    path: "/contacts/{id}",
    operationId: "deleteContact",
    summary: "Delete a contact",
    access: "owner",
    isIdempotent: true,
    params: idParamsSchema,
    handler: deleteContact,
  }),
]
