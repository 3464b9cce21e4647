import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Avatar } from "@/components/avatar"
import { FieldError } from "@/components/field-error"
import { ListRow } from "@/components/list-row"
import { Notice } from "@/components/notice"
import { QueryState } from "@/components/query-state"
import { ListSkeleton } from "@/components/skeleton"
import { useProfiles } from "@/services/api/profiles"
import { ChoiceList } from "./choice-list"
import { useRecordChoice } from "./use-record-choice"

export function ProfilePicker() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: allProfiles, error, refetch } = useProfiles()
  const publishedProfiles = allProfiles?.filter((profile) => profile.published)
  const { selectedId, selectId, errorMessage } = useRecordChoice(
    "profileId",
    publishedProfiles,
  )
  const draftId = allProfiles?.[0]?.id

  return (
    <QueryState
      query={{ data: publishedProfiles, error, refetch }}
      skeleton={<ListSkeleton rowCount={1} />}
    >
      {(profiles) =>
        profiles.length === 0 ? (
          <Notice
            tone={errorMessage ? "danger" : "info"}
            message={t("destination.profile.none")}
            action={{
              label: draftId
                ? t("destination.profile.open")
                : t("destination.profile.create"),
              onPress: () =>
                navigation.navigate("ProfileEditor", { profileId: draftId }),
            }}
          />
        ) : (
          <View className="gap-2">
            <ChoiceList>
              {profiles.map(({ id, name, businessName }) => (
                <ListRow
                  key={id}
                  title={name}
                  subtitle={businessName}
                  leading={<Avatar name={businessName || name} size={40} />}
                  selection={{ role: "radio", isSelected: id === selectedId }}
                  onPress={() => selectId(id)}
                />
              ))}
            </ChoiceList>
            {errorMessage && <FieldError message={errorMessage} />}
          </View>
        )
      }
    </QueryState>
  )
}
