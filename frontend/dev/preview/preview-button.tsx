import { Pressable, Text } from "react-native"
import { styles } from "./preview-styles"

type PreviewButtonProps = {
  label: string
  detail?: string
  onPress: () => void
}

export function PreviewButton({ label, detail, onPress }: PreviewButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={styles.control}
      onPress={onPress}
    >
      <Text style={styles.label}>{label}</Text>
      {detail ? <Text style={styles.detail}>{detail}</Text> : null}
    </Pressable>
  )
}
