export const MAX_ENQUIRY_NAME_LENGTH = 80
export const MAX_ENQUIRY_MESSAGE_LENGTH = 1000
export const MAX_REPLY_LENGTH = 1000
export const MAX_REPLIES_PER_ENQUIRY = 50

/** Per phone number and profile, in any 60 minutes. */
export const MAX_ENQUIRIES_PER_PHONE_PER_HOUR = 3
/** Per IP address. Carrier NAT puts many phones on one address. */
export const MAX_ENQUIRIES_PER_IP_PER_HOUR = 100

export const UNREAD_SMS_DELAY_MINUTES = 15
export const MAX_UNREAD_SMS_PER_DAY = 3
