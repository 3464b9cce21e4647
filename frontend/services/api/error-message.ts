import type { TFunction } from "i18next"

import { ApiError, NetworkError, type ApiErrorBody } from "./errors"

/** Translates the first field error if there is one, otherwise the code. */
export function translateErrorCode(
  { code, fields = {} }: Pick<ApiErrorBody, "code" | "fields">,
  t: TFunction,
): string {
  const keys = [
    ...Object.values(fields).map((fieldCode) => `validation.${fieldCode}`),
    `errors.${code}`,
  ]
  return t(keys, { defaultValue: t("errors.unknown") })
}

/** Describes a failed request in the owner's language. */
export function getErrorMessage(error: unknown, t: TFunction): string {
  return error instanceof ApiError || error instanceof NetworkError
    ? translateErrorCode(error, t)
    : t("errors.unknown")
}
