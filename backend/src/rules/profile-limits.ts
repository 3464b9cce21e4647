export const MAX_PROFILE_COUNT = 50
export const MAX_PROFILE_PHOTO_COUNT = 10
export const MAX_PROFILE_LINK_COUNT = 12
export const MIN_SLUG_LENGTH = 3
export const MAX_SLUG_LENGTH = 30
/** Current and replaced slugs of one account. */
export const MAX_RESERVED_SLUG_COUNT = 500

export const MAX_PROFILE_LENGTHS = {
  name: 80,
  title: 80,
  businessName: 80,
  about: 600,
  address: 300,
  openingHours: 300,
  linkLabel: 60,
}
