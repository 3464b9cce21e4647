/** Days between a deletion request and the removal of the account's data. */
export const DELETION_DELAY_DAYS = 7
