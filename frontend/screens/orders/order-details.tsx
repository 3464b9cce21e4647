import { isOrderInProgress, PRODUCT_SKUS } from "@rules/orders"
import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Badge } from "@/components/badge"
import { Button } from "@/components/button"
import { Divider } from "@/components/divider"
import { Icon, type IconName } from "@/components/icon"
import { IconCircle } from "@/components/icon-circle"
import { Surface } from "@/components/surface"
import { Text } from "@/components/text"
import { Touchable } from "@/components/touchable"
import { ORDER_STATUS_TONES } from "@/lib/status-tones"
import { useFormatters } from "@/lib/use-formatters"
import type { Order } from "@/services/api/orders"
import { OrderTimeline } from "./order-timeline"

const PRODUCT_ICONS: Record<(typeof PRODUCT_SKUS)[number], IconName> = {
  nfc_card: "card-outline",
  qr_standee: "qr-code-outline",
  nfc_tag: "radio-outline",
}

function OrderItem({ sku, qty }: Order["items"][number]) {
  const { t } = useTranslation()
  // The server may sell a product that this build does not know.
  const knownSku = PRODUCT_SKUS.find((productSku) => productSku === sku)

  return (
    <View className="flex-row items-center gap-3">
      <IconCircle
        icon={knownSku ? PRODUCT_ICONS[knownSku] : "cube-outline"}
        size={32}
      />
      <Text className="flex-1">
        {knownSku ? t(`orders.products.${knownSku}`) : sku.replaceAll("_", " ")}
      </Text>
      <Text weight="semibold" isTabular>
        {t("orders.quantity", { quantity: qty })}
      </Text>
    </View>
  )
}

export function OrderDetails({ order }: { order: Order }) {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const navigation = useNavigation()
  const { number, status } = order
  const [isExpanded, setIsExpanded] = useState(isOrderInProgress(status))

  return (
    <Surface isPadded={false}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="gap-3 p-4"
      >
        <View className="flex-row items-start gap-2">
          <View className="flex-1">
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Text variant="rowTitle">{t("orders.number", { number })}</Text>
              <Badge
                label={t(`orders.statuses.${status}`)}
                tone={ORDER_STATUS_TONES[status]}
              />
            </View>
            <Text variant="secondary">
              {t("orders.placedOn", { date: formatDate(order.createdAt) })}
            </Text>
          </View>
          <Icon
            name={isExpanded ? "chevron-up" : "chevron-down"}
            size={20}
            color="text-muted"
          />
        </View>
        <View className="gap-2">
          {order.items.map((item) => (
            <OrderItem key={item.sku} {...item} />
          ))}
        </View>
      </Touchable>
      {isExpanded && (
        <View className="gap-4 px-4 pb-4">
          <Divider />
          <OrderTimeline order={order} />
          <Button
            variant="secondary"
            size="small"
            icon="help-buoy-outline"
            label={t("orders.getHelp")}
            onPress={() =>
              navigation.navigate("NewSupportRequest", {
                category: "order",
                subject: t("orders.helpSubject", { number }),
              })
            }
          />
        </View>
      )}
    </Surface>
  )
}
