import { extractTextFromImage } from "expo-text-extractor"
import type { TextRecognitionAdapter } from "./types/files"

export function createTextRecognitionAdapter(): TextRecognitionAdapter {
  return {
    async recognizeLines(photoUri) {
      // Android returns blocks of several lines; iOS returns single lines.
      const blocks = await extractTextFromImage(photoUri)
      return blocks
        .flatMap((block) => block.split("\n"))
        .map((line) => line.trim())
        .filter((line) => line !== "")
    },
  }
}
