import { useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { KeyboardTypeOptions } from "react-native"
import { FormField } from "@/components/form-field"
import type {
  DestinationFormValues,
  TypedDestinationType,
} from "./destination-form"

type InputOptions = {
  keyboardType: KeyboardTypeOptions
  placeholder: string
  prefix?: string
}

const INPUT_OPTIONS: Record<TypedDestinationType, InputOptions> = {
  review: { keyboardType: "url", placeholder: "g.page/r/…/review" },
  upi: { keyboardType: "email-address", placeholder: "shop@okbank" },
  instagram: { keyboardType: "email-address", placeholder: "@yourshop" },
  whatsapp: {
    keyboardType: "phone-pad",
    placeholder: "98765 43210",
    prefix: "+91",
  },
  menu: { keyboardType: "url", placeholder: "yourshop.in/menu" },
  website: { keyboardType: "url", placeholder: "yourshop.in" },
}

export function DestinationTextField({ type }: { type: TypedDestinationType }) {
  const { t } = useTranslation()
  const { control } = useFormContext<DestinationFormValues>()

  return (
    <FormField
      key={type}
      control={control}
      name={type}
      label={t(`destination.labels.${type}`)}
      hint={t(`destination.hints.${type}`)}
      autoCapitalize="none"
      autoCorrect={false}
      {...INPUT_OPTIONS[type]}
    />
  )
}
