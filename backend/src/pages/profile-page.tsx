import type { VisibleProfile } from "../repositories/public-profiles.repository.ts"
import { COLORS, TONES } from "../rules/design-tokens.ts"
import { getMediaPath } from "../rules/media.ts"
import { getProfileHeadings, getProfilePath } from "../rules/profile-display.ts"
import { EnquiryForm } from "./enquiry-form.tsx"
import { Document } from "./kit/document.tsx"
import { FORM_SCRIPT } from "./kit/form-script.ts"
import { definePage } from "./kit/page.tsx"
import {
  ProfileActions,
  ProfileDetails,
  ProfileGallery,
  ProfileHeader,
  ProfileLinks,
} from "./profile-sections.tsx"

type ProfilePageProps = { profile: VisibleProfile; baseUrl: string }

// Every image has a fixed box, so that nothing moves while images load.
const STYLES = `
.cover{height:168px;margin:-16px -16px 0;overflow:hidden;background:radial-gradient(circle at 25% 110%,var(--primary),transparent 60%),radial-gradient(circle at 100% 0,${TONES.orange.icon},transparent 70%),${COLORS.light.accent}}
.cover img,.avatar img,.gallery img{width:100%;height:100%;object-fit:cover}
.avatar{position:relative;display:grid;place-items:center;width:104px;height:104px;margin:-52px 0 6px -4px;overflow:hidden;border:4px solid var(--background);border-radius:50%;background:var(--surface-inverse);color:var(--primary);font-size:2rem;font-weight:700}
.details{display:grid;gap:6px;padding:0;list-style:none;color:var(--text-muted);font-size:.9375rem}
.details li{display:flex;gap:8px}
.details .icon{margin-top:.1em;color:var(--accent)}
.gallery{display:grid;grid-template-columns:repeat(3,1fr);gap:8px}
.gallery a{aspect-ratio:1;overflow:hidden;border-radius:14px;background:var(--surface-muted)}
section{margin-top:8px}
@media(min-width:31rem){.cover{margin:0;border-radius:16px}.avatar{margin-left:12px}}
`

function LinkPreviewTags({ profile, baseUrl }: ProfilePageProps) {
  const { heading, subheading } = getProfileHeadings(profile)
  const description = profile.about || subheading
  const url = baseUrl + getProfilePath(profile.slug)
  const [photoKey] = profile.photoKeys

  return (
    <>
      <meta name="description" content={description} />
      <meta property="og:type" content="website" />
      <meta property="og:title" content={heading} />
      <meta property="og:description" content={description} />
      <meta property="og:url" content={url} />
      {photoKey && (
        <meta
          property="og:image"
          content={baseUrl + getMediaPath(photoKey, "medium")}
        />
      )}
      <link rel="canonical" href={url} />
    </>
  )
}

function ProfilePage({ profile, baseUrl }: ProfilePageProps) {
  const { heading } = getProfileHeadings(profile)
  return (
    <Document
      title={heading}
      isIndexable
      head={<LinkPreviewTags profile={profile} baseUrl={baseUrl} />}
    >
      <ProfileHeader profile={profile} />
      <ProfileActions profile={profile} />
      {profile.about && <p className="multiline">{profile.about}</p>}
      <ProfileDetails profile={profile} />
      <ProfileLinks profile={profile} />
      <ProfileGallery profile={profile} />
      <EnquiryForm slug={profile.slug} businessName={heading} />
    </Document>
  )
}

export const profilePage = definePage({
  Component: ProfilePage,
  styles: STYLES,
  script: FORM_SCRIPT,
})
