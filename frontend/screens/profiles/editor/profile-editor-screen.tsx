import { useNavigation } from "@react-navigation/native"
import { MAX_PROFILE_PHOTO_COUNT } from "@rules/profile-limits"
import { useRef, useState } from "react"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/button"
import { ButtonRow } from "@/components/button-row"
import { useDiscardGuard } from "@/components/discard-guard"
import { PdfUploadField } from "@/components/pdf-upload-field"
import { PhotoUploadGrid } from "@/components/photo-upload-grid"
import { Screen } from "@/components/screen"
import { useToast } from "@/components/toast"
import { pickChangedFields } from "@/lib/changed-fields"
import type { ScreenProps } from "@/navigation/route-params"
import { useCurrentUser } from "@/services/api/account"
import { useMediaUploads } from "@/services/api/media-uploads"
import type { Profile } from "@/services/api/profiles"

import { ProfileLoader } from "../profile-loader"
import { useProfilePublishing } from "../use-profile-publishing"
import { EditorSection } from "./editor-section"
import { LinksField } from "./links-field"
import {
  EMPTY_PROFILE_CONTENT,
  normalizeFormValues,
  toFormValues,
  type ProfileContent,
  type ProfileFormValues,
} from "./profile-form"
import { ContactFields, IdentityFields } from "./profile-text-fields"
import { SlugField } from "./slug-field"
import { useProfileSaving } from "./use-profile-saving"

function ProfileEditor({ profile }: { profile?: Profile }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const toast = useToast()
  const user = useCurrentUser()
  const { showPublishedToast } = useProfilePublishing()
  // A refresh during editing must not change what the form is compared with.
  const [initialContent] = useState<ProfileContent>(
    profile ?? { ...EMPTY_PROFILE_CONTENT, name: user.displayName },
  )
  const saveProfile = useProfileSaving(profile, initialContent)
  const {
    control,
    formState: { dirtyFields },
    handleSubmit,
    setFocus,
    setValue,
  } = useForm({
    defaultValues: toFormValues(initialContent),
    mode: "onTouched",
  })
  const isSaved = useRef(false)
  const { photoKeys, brochureKey } = initialContent
  const photos = useMediaUploads(photoKeys)
  const brochure = useMediaUploads(brochureKey ? [brochureKey] : [])

  const files = {
    photoKeys: photos.keys,
    brochureKey: brochure.keys[0] ?? null,
  }
  const areFilesSettled = photos.isSettled && brochure.isSettled
  const changedFields = {
    ...dirtyFields,
    ...pickChangedFields(initialContent, files),
  }
  const { allowLeave } = useDiscardGuard(
    !areFilesSettled || Object.keys(changedFields).length > 0,
  )

  function finishEditing(values: ProfileFormValues, published: boolean) {
    // Validation is asynchronous, so both halves of a double press arrive here.
    if (isSaved.current) return
    isSaved.current = true

    saveProfile({ ...normalizeFormValues(values), ...files }, published)
    if (published && !profile?.published) showPublishedToast()
    else toast.showSuccess(t("profiles.editor.savedToast"))
    allowLeave()
    navigation.goBack()
  }

  function submitForm(published: boolean) {
    if (areFilesSettled) {
      return handleSubmit((values) => finishEditing(values, published))()
    }
    const hasFailure = [...photos.items, ...brochure.items].some(
      ({ state }) => state.status === "failed",
    )
    toast.showError(
      t(`profiles.editor.${hasFailure ? "uploadsFailed" : "uploadsPending"}`),
    )
  }

  return (
    <Screen
      title={t(
        profile ? "profiles.editor.editTitle" : "profiles.editor.newTitle",
      )}
      footer={
        profile && (profile.published || profile.suspensionReason !== null) ? (
          <Button
            label={t("profiles.editor.saveChanges")}
            onPress={() => submitForm(profile.published)}
          />
        ) : (
          <ButtonRow>
            <Button
              variant="secondary"
              label={t("profiles.editor.saveDraft")}
              onPress={() => submitForm(false)}
            />
            <Button
              label={t("profiles.publish")}
              onPress={() => submitForm(true)}
            />
          </ButtonRow>
        )
      }
    >
      <EditorSection
        title={t("profiles.editor.photos")}
        hint={t("profiles.editor.photosHint")}
      >
        <PhotoUploadGrid
          uploads={photos}
          maxCount={MAX_PROFILE_PHOTO_COUNT}
          captions={[
            t("profiles.editor.profilePhoto"),
            t("profiles.editor.cover"),
          ]}
        />
      </EditorSection>
      <IdentityFields control={control} setFocus={setFocus} />
      <ContactFields control={control} setValue={setValue} />
      <LinksField control={control} />
      <EditorSection title={t("profiles.page.brochure")}>
        <PdfUploadField
          uploads={brochure}
          label={t("profiles.page.brochure")}
        />
      </EditorSection>
      <SlugField control={control} setValue={setValue} profile={profile} />
    </Screen>
  )
}

export function ProfileEditorScreen({ route }: ScreenProps<"ProfileEditor">) {
  const { t } = useTranslation()
  const profileId = route.params?.profileId
  if (!profileId) return <ProfileEditor />

  return (
    <ProfileLoader profileId={profileId} title={t("profiles.editor.editTitle")}>
      {(profile) => <ProfileEditor key={profile.id} profile={profile} />}
    </ProfileLoader>
  )
}
