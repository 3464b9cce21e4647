import {
  DEFAULT_SMS_TEXTS,
  fillPlaceholders,
  type SmsGateway,
  type SmsMessage,
} from "../src/gateways/sms-gateway.ts"

type SentSms = SmsMessage & { text: string }

export type FakeSmsGateway = SmsGateway & {
  sentMessages: SentSms[]
  /** While true, `send` rejects. */
  isFailing: boolean
}

export function createFakeSmsGateway(
  onSend?: (message: SentSms) => void,
): FakeSmsGateway {
  const gateway: FakeSmsGateway = {
    sentMessages: [],
    isFailing: false,
    async send(message) {
      if (gateway.isFailing) throw new Error("SMS gateway isFailing is true")
      const text = fillPlaceholders(
        DEFAULT_SMS_TEXTS[message.template],
        message.variables,
      )
      gateway.sentMessages.push({ ...message, text })
      onSend?.({ ...message, text })
    },
  }
  return gateway
}
