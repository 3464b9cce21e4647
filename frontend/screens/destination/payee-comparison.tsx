import type { UpiPayee } from "@rules/upi"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Icon } from "@/components/icon"
import { Text } from "@/components/text"

type PayeeListProps = { label: string; payees: UpiPayee[]; className: string }

function PayeeList({ label, payees, className }: PayeeListProps) {
  const { t } = useTranslation()

  return (
    <View className={`w-full gap-0.5 rounded-control px-4 py-3 ${className}`}>
      <Text variant="secondary">{label}</Text>
      {payees.length === 0 && (
        <Text variant="rowTitle">{t("upiChange.noPayee")}</Text>
      )}
      {payees.map(({ upiId, payeeName }) => (
        <View key={upiId}>
          <Text variant="section">{upiId}</Text>
          <Text variant="secondary">{payeeName}</Text>
        </View>
      ))}
    </View>
  )
}

type PayeeComparisonProps = {
  previousPayees: UpiPayee[]
  nextPayees: UpiPayee[]
}

export function PayeeComparison({
  previousPayees,
  nextPayees,
}: PayeeComparisonProps) {
  const { t } = useTranslation()

  return (
    <View className="items-center gap-1">
      <PayeeList
        label={t("upiChange.previous")}
        payees={previousPayees}
        className="border border-divider"
      />
      <Icon name="arrow-down" size={20} color="accent" />
      <PayeeList
        label={t("upiChange.next")}
        payees={nextPayees}
        className="border-2 border-accent bg-accent-tint"
      />
    </View>
  )
}
