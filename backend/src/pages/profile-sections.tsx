import type { VisibleProfile } from "../repositories/public-profiles.repository.ts"
import { getInitials } from "../rules/initials.ts"
import { formatFileSize, getMediaPath } from "../rules/media.ts"
import {
  buildDirectionsLink,
  buildEmailLink,
  getLinkKind,
  getProfileHeadings,
  getProfilePath,
  type LinkKind,
} from "../rules/profile-display.ts"
import { buildWhatsAppLink } from "../rules/whatsapp.ts"
import { ButtonLink } from "./kit/button.tsx"
import { Icon, type IconName } from "./kit/icon.tsx"
import { LinkRow } from "./kit/link-row.tsx"
import { useTranslation } from "./kit/page-context.ts"

type SectionProps = { profile: VisibleProfile }

const LINK_ICONS: Record<LinkKind, IconName> = {
  review: "starOutline",
  map: "mapOutline",
  instagram: "logoInstagram",
  facebook: "logoFacebook",
  youtube: "logoYoutube",
  linkedin: "logoLinkedin",
  whatsapp: "logoWhatsapp",
  food: "restaurantOutline",
  website: "globeOutline",
}

export function ProfileHeader({ profile }: SectionProps) {
  const { heading, subheading } = getProfileHeadings(profile)
  const [photoKey, coverKey] = profile.photoKeys
  return (
    <header>
      <div className="cover">
        {coverKey && <img src={getMediaPath(coverKey, "medium")} alt="" />}
      </div>
      <div className="avatar" aria-hidden="true">
        {photoKey ? (
          <img src={getMediaPath(photoKey, "small")} alt="" />
        ) : (
          getInitials(heading)
        )}
      </div>
      <h1>{heading}</h1>
      {subheading && <p className="muted">{subheading}</p>}
    </header>
  )
}

export function ProfileActions({ profile }: SectionProps) {
  const { t } = useTranslation()
  const { slug, phone, whatsapp, address } = profile
  return (
    <>
      <ButtonLink href={`${getProfilePath(slug)}/contact.vcf`} icon="personAdd">
        {t("profile.saveContact")}
      </ButtonLink>
      {(phone || whatsapp || address) && (
        <div className="button-row">
          {phone && (
            <ButtonLink variant="secondary" icon="call" href={`tel:${phone}`}>
              {t("profile.call")}
            </ButtonLink>
          )}
          {whatsapp && (
            <ButtonLink
              variant="secondary"
              icon="logoWhatsapp"
              href={buildWhatsAppLink(whatsapp)}
            >
              {t("profile.whatsapp")}
            </ButtonLink>
          )}
          {address && (
            <ButtonLink
              variant="secondary"
              icon="navigate"
              href={buildDirectionsLink(address)}
            >
              {t("profile.directions")}
            </ButtonLink>
          )}
        </div>
      )}
    </>
  )
}

export function ProfileDetails({ profile }: SectionProps) {
  const { openingHours, address } = profile
  if (!openingHours && !address) return null
  return (
    <ul className="details multiline">
      {openingHours && (
        <li>
          <Icon name="timeOutline" />
          {openingHours}
        </li>
      )}
      {address && (
        <li>
          <Icon name="locationOutline" />
          {address}
        </li>
      )}
    </ul>
  )
}

export function ProfileLinks({ profile }: SectionProps) {
  const { t } = useTranslation()
  const { links, brochureKey, brochureByteCount, email } = profile
  if (links.length === 0 && !brochureKey && !email) return null
  return (
    <ul className="card rows">
      {links.map(({ label, url }, index) => (
        <LinkRow
          key={index}
          href={url}
          icon={LINK_ICONS[getLinkKind(url)]}
          label={label}
        />
      ))}
      {brochureKey && (
        <LinkRow
          href={getMediaPath(brochureKey)}
          icon="documentTextOutline"
          label={t("profile.brochure")}
          detail={t("profile.brochureDetail", {
            size: formatFileSize(brochureByteCount ?? 0),
          })}
        />
      )}
      {email && (
        <LinkRow
          href={buildEmailLink(email)}
          icon="mailOutline"
          label={email}
        />
      )}
    </ul>
  )
}

export function ProfileGallery({ profile }: SectionProps) {
  const { t } = useTranslation()
  const { heading } = getProfileHeadings(profile)
  const galleryKeys = profile.photoKeys.slice(2)
  if (galleryKeys.length === 0) return null
  return (
    <section className="stack">
      <h2>{t("profile.photos")}</h2>
      <div className="gallery">
        {galleryKeys.map((key, index) => (
          <a key={index} href={getMediaPath(key)}>
            <img
              src={getMediaPath(key, "small")}
              loading="lazy"
              alt={t("profile.photoDescription", {
                number: index + 1,
                name: heading,
              })}
            />
          </a>
        ))}
      </div>
    </section>
  )
}
