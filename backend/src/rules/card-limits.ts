export const MAX_CARD_NAME_LENGTH = 40
export const MAX_PAYEE_NAME_LENGTH = 99
export const MAX_UPI_ID_LENGTH = 255
/** A longer link makes the QR on the payment page too dense to scan. */
export const MAX_UPI_LINK_LENGTH = 1500
export const MAX_MENU_NAME_LENGTH = 40
export const MAX_MENU_PHOTO_COUNT = 10
export const MAX_TIME_WINDOW_COUNT = 4
