import type { RESOURCES } from "."

// Makes an unknown translation key a type error.
declare module "i18next" {
  interface CustomTypeOptions {
    resources: typeof RESOURCES.en
  }
}
