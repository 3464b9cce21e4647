import { getMediaPath } from "@rules/media"
import {
  buildDirectionsLink,
  buildEmailLink,
  getProfileHeadings,
} from "@rules/profile-display"
import { buildWhatsAppLink } from "@rules/whatsapp"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/button"
import { ButtonRow } from "@/components/button-row"
import { Icon, type IconName } from "@/components/icon"
import { ListGroup } from "@/components/list-group"
import { ListRow } from "@/components/list-row"
import { MediaImage } from "@/components/media-image"
import { Notice } from "@/components/notice"
import { SectionHeader } from "@/components/section-header"
import { Text } from "@/components/text"
import { useToast } from "@/components/toast"
import { useOpenLink } from "@/components/use-open-link"
import { getErrorMessage } from "@/services/api/error-message"
import { useFileSharing } from "@/services/api/file-sharing"
import type { Profile } from "@/services/api/profiles"

import { getLinkIcon, LONG_HEADING_LENGTH } from "./profile-display"
import { ProfileAvatar, ProfileCover } from "./profile-images"

type SectionProps = { profile: Profile }

function ContactButtons({
  profile: { phone, whatsapp, address },
}: SectionProps) {
  const { t } = useTranslation()
  const openLink = useOpenLink()
  const buttons = [
    { icon: "call", label: t("common.call"), url: phone && `tel:${phone}` },
    {
      icon: "logo-whatsapp",
      label: t("common.whatsapp"),
      url: whatsapp && buildWhatsAppLink(whatsapp),
    },
    {
      icon: "navigate",
      label: t("profiles.page.directions"),
      url: address && buildDirectionsLink(address),
    },
  ] as const
  if (!phone && !whatsapp && !address) return null

  return (
    <ButtonRow>
      {buttons
        .filter(({ url }) => url)
        .map(({ icon, label, url }) => (
          <Button
            key={icon}
            variant="secondary"
            size="small"
            icon={icon}
            label={label}
            onPress={() => openLink(url)}
          />
        ))}
    </ButtonRow>
  )
}

function DetailLine({ icon, text }: { icon: IconName; text: string }) {
  if (!text) return null
  return (
    <View className="-mt-1 flex-row gap-2">
      <Icon name={icon} size={19} color="accent" />
      <Text color="text-muted" className="flex-1">
        {text}
      </Text>
    </View>
  )
}

function LinkList({ profile: { links, brochureKey, email } }: SectionProps) {
  const { t } = useTranslation()
  const toast = useToast()
  const openLink = useOpenLink()
  const fileSharing = useFileSharing()
  if (links.length === 0 && !brochureKey && !email) return null

  function openBrochure(key: string) {
    const title = t("profiles.page.brochure")
    fileSharing.mutate(
      {
        path: getMediaPath(key),
        fileName: `${title}.pdf`,
        mimeType: "application/pdf",
        title,
      },
      { onError: (error) => toast.showError(getErrorMessage(error, t)) },
    )
  }

  return (
    <ListGroup>
      {links.map(({ label, url }, index) => (
        <ListRow
          key={index}
          icon={getLinkIcon(url)}
          title={label}
          onPress={() => openLink(url)}
        />
      ))}
      {brochureKey ? (
        <ListRow
          icon="document-text-outline"
          title={t("profiles.page.brochure")}
          value={t("media.pdf")}
          isBusy={fileSharing.isPending}
          onPress={() => openBrochure(brochureKey)}
        />
      ) : null}
      {email ? (
        <ListRow
          icon="mail-outline"
          title={email}
          onPress={() => openLink(buildEmailLink(email))}
        />
      ) : null}
    </ListGroup>
  )
}

function Gallery({ profile }: SectionProps) {
  const { t } = useTranslation()
  const galleryKeys = profile.photoKeys.slice(2)
  if (galleryKeys.length === 0) return null

  return (
    <>
      <SectionHeader title={t("profiles.page.photos")} />
      <View className="-m-1 flex-row flex-wrap">
        {galleryKeys.map((key, index) => (
          <View key={key} className="w-1/3 p-1">
            <MediaImage
              mediaKey={key}
              size="small"
              label={t("media.photo", { number: index + 1 })}
              className="aspect-square rounded-control"
            />
          </View>
        ))}
      </View>
    </>
  )
}

/** The public page in native views, so that it shows drafts and works offline. */
export function ProfilePagePreview({ profile }: SectionProps) {
  const { t } = useTranslation()
  const toast = useToast()
  const { heading, subheading } = getProfileHeadings(profile)

  return (
    <>
      <View>
        <View className="overflow-hidden rounded-card">
          <ProfileCover profile={profile} height={152} />
        </View>
        <View className="-mt-12 mb-1 ml-3 self-start rounded-full bg-background p-1">
          <ProfileAvatar profile={profile} size={88} />
        </View>
        <Text
          role="heading"
          variant={heading.length > LONG_HEADING_LENGTH ? "heading" : "title"}
        >
          {heading}
        </Text>
        {subheading ? <Text color="text-muted">{subheading}</Text> : null}
      </View>
      <Button
        icon="person-add"
        label={t("profiles.page.saveContact")}
        onPress={() => toast.showInfo(t("profiles.page.saveContactHint"))}
      />
      <ContactButtons profile={profile} />
      {profile.about ? <Text className="my-1">{profile.about}</Text> : null}
      <DetailLine icon="time-outline" text={profile.openingHours} />
      <DetailLine icon="location-outline" text={profile.address} />
      <LinkList profile={profile} />
      <Gallery profile={profile} />
      <SectionHeader title={t("profiles.page.sendEnquiry")} />
      <Notice icon="chatbubbles" message={t("profiles.page.enquiryHint")} />
    </>
  )
}
