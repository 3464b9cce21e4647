import { useState } from "react"
import { ScrollView, Text, TextInput, View } from "react-native"
import { PreviewButton } from "./preview-button"
import type { PreviewDialog } from "./preview-dialog"
import { styles } from "./preview-styles"

export function PreviewDialogView({ dialog }: { dialog: PreviewDialog }) {
  const { title, choices, inputLabel, close } = dialog
  const [text, setText] = useState("")

  return (
    <View testID="fake-dialog" style={styles.backdrop}>
      <View role="dialog" aria-label={title} style={styles.dialog}>
        <Text style={styles.title}>{title}</Text>
        <ScrollView contentContainerStyle={styles.choices}>
          {choices.map(({ label, detail, value }) => (
            <PreviewButton
              key={value}
              label={label}
              detail={detail}
              onPress={() => close(value)}
            />
          ))}
        </ScrollView>
        {inputLabel ? (
          <TextInput
            aria-label={inputLabel}
            placeholder={inputLabel}
            autoCapitalize="none"
            style={styles.input}
            value={text}
            onChangeText={setText}
            onSubmitEditing={() => close(text)}
          />
        ) : null}
        {text ? (
          <PreviewButton label="Submit" onPress={() => close(text)} />
        ) : null}
        <PreviewButton label="Dismiss" onPress={() => close(null)} />
      </View>
    </View>
  )
}
