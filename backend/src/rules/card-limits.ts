export const CARD_NAME_MAX_LENGTH = 40
export const PAYEE_NAME_MAX_LENGTH = 99
export const UPI_ID_MAX_LENGTH = 255
/** A longer link makes the QR on the payment page too dense to scan. */
export const UPI_LINK_MAX_LENGTH = 1500
export const MENU_NAME_MAX_LENGTH = 40
export const MENU_MAX_PHOTO_COUNT = 10
export const MAX_TIME_WINDOW_COUNT = 4
