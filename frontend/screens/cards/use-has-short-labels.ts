import { useWindowDimensions } from "react-native"
import { useLanguage } from "@/providers/language-provider"

const MIN_SCALED_WIDTH = 350

/** True for English at a normal text size. Other labels need more width. */
export function useHasShortLabels(): boolean {
  const { language } = useLanguage()
  const { width, fontScale } = useWindowDimensions()
  return language === "en" && width / fontScale >= MIN_SCALED_WIDTH
}
