import { View } from "react-native"
import { Text } from "@/components/text"

const STEP_PATTERN = /^(\d)\. (.+)/
const BUTTON_LABEL_PATTERN = /“([^”]+)”/

/** Draws each “quoted” button label in bold, without its quotes. */
function Paragraph({ text, className }: { text: string; className?: string }) {
  return (
    <Text selectable className={className}>
      {text.split(BUTTON_LABEL_PATTERN).map((part, index) =>
        index % 2 === 1 ? (
          <Text key={index} weight="semibold">
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </Text>
  )
}

function Line({ text }: { text: string }) {
  const [, stepNumber, instruction] = STEP_PATTERN.exec(text) ?? []
  if (!instruction) return <Paragraph text={text} />

  return (
    <View className="flex-row items-start gap-2.5">
      <View className="min-h-[22px] min-w-[22px] items-center justify-center rounded-full bg-accent-tint">
        <Text variant="caption" weight="bold" color="accent">
          {stepNumber}
        </Text>
      </View>
      <Paragraph text={instruction} className="shrink" />
    </View>
  )
}

export function AnswerText({ text }: { text: string }) {
  return (
    <View className="gap-2.5">
      {text.split(/\n+/).map((line, index) => (
        <Line key={index} text={line} />
      ))}
    </View>
  )
}
