/** Indian SMS must match a registered template, so the text is configurable. */
export const DEFAULT_SMS_TEXTS = {
  verification_code:
    "{code} is your TapSetu verification code. It expires in 10 minutes. Do not share it.",
  unread_enquiry:
    "You have {count} unread customer enquiry(s) on TapSetu. Open the app to reply.",
  upi_changed:
    "TapSetu: UPI ID {upiId} was set on {cardCount} of your cards. If you did not do this, open the app and restore it from the card history.",
}

export type SmsTemplate = keyof typeof DEFAULT_SMS_TEXTS

export type SmsMessage = {
  /** E.164 */
  phone: string
  template: SmsTemplate
  variables: Record<string, string>
}

export type SmsGateway = {
  /** Rejects if the gateway did not accept the message. */
  send: (message: SmsMessage) => Promise<void>
}

/** Replaces each `{name}` in `template` that `values` has an entry for. */
export function fillPlaceholders(
  template: string,
  values: Record<string, string>,
  encode: (value: string) => string = (value) => value,
): string {
  return template.replace(/\{(\w+)\}/g, (placeholder, name: string) => {
    const value = values[name]
    return value === undefined ? placeholder : encode(value)
  })
}
