import { View } from "react-native"
import { BottomSheet } from "./bottom-sheet"
import type { IconName } from "./icon"
import { ListRow } from "./list-row"

export type MenuAction = {
  label: string
  icon: IconName
  onPress: () => void
  description?: string
  isDestructive?: boolean
}

type ActionMenuProps = {
  isVisible: boolean
  onClose: () => void
  title: string
  actions: MenuAction[]
}

export function ActionMenu({ actions, ...sheetProps }: ActionMenuProps) {
  return (
    <BottomSheet {...sheetProps}>
      <View className="-mx-4">
        {actions.map((action, index) => (
          <ListRow
            key={index}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            isDestructive={action.isDestructive}
            hasChevron={false}
            onPress={() => {
              sheetProps.onClose()
              action.onPress()
            }}
          />
        ))}
      </View>
    </BottomSheet>
  )
}
