import type { DestinationType } from "@rules/destination"
import { useController } from "react-hook-form"
import { View } from "react-native"
import type { DestinationFormValues } from "./destination-form"
import { DestinationTextField } from "./destination-text-field"
import { DestinationTypePicker } from "./destination-type-picker"
import { MenuFields } from "./menu-fields"
import { ProfilePicker } from "./profile-picker"
import { UpiFields } from "./upi-fields"

function ValueFields({ type }: { type: DestinationType }) {
  if (type === "upi") return <UpiFields />
  if (type === "menu") return <MenuFields />
  if (type === "profile") return <ProfilePicker />
  return <DestinationTextField type={type} />
}

/** Needs a FormProvider whose values include DestinationFormValues. */
export function DestinationFields() {
  const { field } = useController<DestinationFormValues, "destType">({
    name: "destType",
  })

  return (
    <View className="gap-4">
      <DestinationTypePicker value={field.value} onChange={field.onChange} />
      <ValueFields type={field.value} />
    </View>
  )
}
