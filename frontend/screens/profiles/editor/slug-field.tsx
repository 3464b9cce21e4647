import { getProfilePath } from "@rules/profile-display"
import { normalizeSlug } from "@rules/profile-fields"
import { MAX_PROFILE_LENGTHS } from "@rules/profile-limits"
import type { RuleResult } from "@rules/rule-result"
import { useEffect, useState } from "react"
import { useWatch, type Control, type UseFormSetValue } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { FormField } from "@/components/form-field"
import { Notice } from "@/components/notice"
import { useDebouncedValue } from "@/lib/use-debounced-value"
import { useCurrentUser } from "@/services/api/account"
import { useSlugSuggestion, type Profile } from "@/services/api/profiles"

import { removeUrlScheme } from "../profile-display"
import { EditorSection } from "./editor-section"
import { normalizeOptionalSlug, type ProfileFormValues } from "./profile-form"

const LOOKUP_DELAY_MS = 400

type SlugFieldProps = {
  control: Control<ProfileFormValues>
  setValue: UseFormSetValue<ProfileFormValues>
  /** Absent for a new profile, whose slug follows its name until it is typed. */
  profile: Profile | undefined
}

export function SlugField({ control, setValue, profile }: SlugFieldProps) {
  const { t } = useTranslation()
  const { publicBaseUrl } = useCurrentUser()
  const [isAutomatic, setIsAutomatic] = useState(!profile)
  const [name, businessName, input] = useWatch({
    control,
    name: ["name", "businessName", "slug"],
  })

  const parsedInput = normalizeSlug(input)
  const slug = parsedInput.ok ? parsedInput.value : ""
  const changedSlug = slug === profile?.slug ? "" : slug
  const heading = (businessName.trim() || name.trim()).slice(
    0,
    MAX_PROFILE_LENGTHS.name,
  )
  const lookupText = isAutomatic ? heading : changedSlug
  const debouncedText = useDebouncedValue(lookupText, LOOKUP_DELAY_MS)
  const lookup = useSlugSuggestion(debouncedText, profile?.id)
  const suggestion = debouncedText === lookupText ? lookup.data : undefined
  const isTaken =
    !isAutomatic && suggestion !== undefined && suggestion !== slug

  useEffect(() => {
    // Without a suggestion the server derives the slug from the final name.
    if (isAutomatic) setValue("slug", suggestion ?? "")
  }, [isAutomatic, setValue, suggestion])

  function validateSlug(text: string): RuleResult<string> {
    const result = normalizeOptionalSlug(text)
    const isKnownTaken = isTaken && result.ok && result.value === slug
    return isKnownTaken ? { ok: false, error: "slug_taken" } : result
  }

  function getHint(): string | undefined {
    const address = removeUrlScheme(publicBaseUrl + getProfilePath(slug))
    if (input === "" && !profile?.slug) return t("profiles.slug.automatic")
    if (slug === "" || isTaken) return undefined
    if (changedSlug === "") return address
    if (suggestion) return t("profiles.slug.available", { address })
    return t(
      lookup.error ? "profiles.slug.unchecked" : "profiles.slug.checking",
    )
  }

  return (
    <EditorSection title={t("profiles.slug.title")}>
      <FormField
        control={control}
        name="slug"
        label={t("profiles.slug.label")}
        prefix={getProfilePath("")}
        rule={validateSlug}
        hint={getHint()}
        onChangeText={() => setIsAutomatic(false)}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="url"
      />
      {isTaken && (
        <Notice
          tone="warning"
          message={t("profiles.slug.taken", { slug })}
          action={{
            label: t("profiles.slug.use", { slug: suggestion }),
            onPress: () =>
              setValue("slug", suggestion, {
                shouldDirty: true,
                shouldValidate: true,
              }),
          }}
        />
      )}
      {profile?.url && changedSlug && !isTaken ? (
        <Notice message={t("profiles.slug.oldAddressWorks")} />
      ) : null}
    </EditorSection>
  )
}
