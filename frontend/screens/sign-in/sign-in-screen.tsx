import { LANGUAGE_NAMES } from "@rules/languages"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Button } from "@/components/button"
import { LanguageSheet } from "@/components/language-sheet"
import { Text } from "@/components/text"
import { useOpenLink } from "@/components/use-open-link"
import { Wordmark } from "@/components/wordmark"
import { useLanguage } from "@/providers/language-provider"
import { useApiAccess } from "@/services/api/data-context"

import { ProviderButtons } from "./provider-buttons"
import { SignInArtwork } from "./sign-in-artwork"

export function SignInScreen() {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const openLink = useOpenLink()
  const { baseUrl } = useApiAccess()
  const { language, setLanguage } = useLanguage()
  const [isLanguageSheetVisible, setIsLanguageSheetVisible] = useState(false)

  return (
    <View className="flex-1 bg-background">
      <View
        className="flex-row items-center justify-between gap-3 bg-header px-5"
        style={{ paddingTop: insets.top + 12 }}
      >
        <Wordmark hasMark />
        <Button
          variant="inverse"
          size="small"
          icon="language"
          label={LANGUAGE_NAMES[language]}
          onPress={() => setIsLanguageSheetVisible(true)}
        />
      </View>
      <ScrollView bounces={false} contentContainerClassName="grow">
        <View className="grow rounded-b-[32px] bg-header py-3">
          <SignInArtwork />
        </View>
        <View className="gap-2 px-5 pb-2 pt-6">
          <Text variant="title" role="heading">
            {t("signIn.title")}
          </Text>
          <Text color="text-muted">{t("signIn.message")}</Text>
        </View>
      </ScrollView>
      <View
        className="gap-1 px-5 pt-3"
        style={{ paddingBottom: insets.bottom + 8 }}
      >
        <ProviderButtons />
        <Button
          variant="text"
          size="small"
          label={t("signIn.privacyNotice")}
          onPress={() => openLink(`${baseUrl}/privacy?lang=${language}`)}
        />
      </View>
      <LanguageSheet
        isVisible={isLanguageSheetVisible}
        onClose={() => setIsLanguageSheetVisible(false)}
        value={language}
        onChange={setLanguage}
      />
    </View>
  )
}
