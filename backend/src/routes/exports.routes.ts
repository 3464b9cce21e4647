import {
  exportContactsCsv,
  exportContactsVCard,
  exportEnquiriesCsv,
  exportTapsCsv,
} from "../controllers/exports.controller.ts"
import { defineRoute } from "../lib/route.ts"

export const exportRoutes = [
  defineRoute({
    method: "get",
    path: "/exports/taps.csv",
    operationId: "exportTapsCsv",
    summary: "Download every tap, oldest first",
    access: "owner",
    contentTypes: ["text/csv"],
    handler: exportTapsCsv,
  }),
  defineRoute({
    method: "get",
    path: "/exports/enquiries.csv",
    operationId: "exportEnquiriesCsv",
    summary: "Download every enquiry, newest first",
    access: "owner",
    contentTypes: ["text/csv"],
    handler: exportEnquiriesCsv,
  }),
  defineRoute({
    method: "get",
    path: "/exports/contacts.csv",
    operationId: "exportContactsCsv",
    summary: "Download every contact as a spreadsheet",
    access: "owner",
    contentTypes: ["text/csv"],
    handler: exportContactsCsv,
  }),
  defineRoute({
    method: "get",
    path: "/exports/contacts.vcf",
    operationId: "exportContactsVCard",
    summary: "Download every contact as vCards",
    access: "owner",
    contentTypes: ["text/vcard"],
    handler: exportContactsVCard,
  }),
]
