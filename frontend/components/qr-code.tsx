import { COLORS } from "@rules/design-tokens"
import { View } from "react-native"
import QrCodeSvg from "react-native-qrcode-svg"

const QUIET_ZONE_RATIO = 0.08

type QrCodeProps = {
  value: string
  /** Includes the white margin. */
  size: number
  label: string
}

/** Dark on white in both colour schemes, since scanners expect that. */
export function QrCode({ value, size, label }: QrCodeProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="overflow-hidden rounded-xl"
      style={{ width: size, height: size }}
    >
      <QrCodeSvg
        value={value}
        size={size}
        quietZone={size * QUIET_ZONE_RATIO}
        color={COLORS.light.text}
        backgroundColor={COLORS.light.surface}
      />
    </View>
  )
}
