import { isOrderInProgress } from "@rules/orders"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/button"
import { EmptyState } from "@/components/empty-state"
import { QueryState } from "@/components/query-state"
import { Screen } from "@/components/screen"
import { SectionHeader } from "@/components/section-header"
import { Skeleton, SkeletonGroup } from "@/components/skeleton"
import type { ScreenProps } from "@/navigation/route-params"
import { useMembership } from "@/services/api/membership"
import { useOrders, type Order } from "@/services/api/orders"
import { MembershipCard } from "./membership-card"
import { OrderDetails } from "./order-details"

function OrdersSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton className="h-36 rounded-card" />
      <Skeleton className="mt-2 h-6 w-32 rounded-control" />
      <Skeleton className="h-80 rounded-card" />
    </SkeletonGroup>
  )
}

function OrderSection({ title, orders }: { title: string; orders: Order[] }) {
  if (orders.length === 0) return null
  return (
    <>
      <SectionHeader title={title} />
      {orders.map((order) => (
        <OrderDetails key={order.id} order={order} />
      ))}
    </>
  )
}

export function OrdersScreen({ navigation }: ScreenProps<"Orders">) {
  const { t } = useTranslation()
  const membershipQuery = useMembership()
  const ordersQuery = useOrders()
  const query = {
    data:
      membershipQuery.data && ordersQuery.data
        ? { membership: membershipQuery.data, orders: ordersQuery.data }
        : undefined,
    error: membershipQuery.error ?? ordersQuery.error,
    refetch: () =>
      Promise.all([membershipQuery.refetch(), ordersQuery.refetch()]),
  }

  const requestCards = () =>
    navigation.navigate("NewSupportRequest", {
      category: "order",
      subject: t("orders.requestCardsSubject"),
    })

  return (
    <Screen title={t("orders.title")} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<OrdersSkeleton />}>
        {({ membership, orders }) => (
          <>
            <MembershipCard membership={membership} />
            <OrderSection
              title={t("orders.inProgress")}
              orders={orders.filter(({ status }) => isOrderInProgress(status))}
            />
            <OrderSection
              title={t("orders.past")}
              orders={orders.filter(({ status }) => !isOrderInProgress(status))}
            />
            {orders.length > 0 ? (
              <Button
                variant="text"
                icon="add"
                label={t("orders.requestMoreCards")}
                onPress={requestCards}
              />
            ) : (
              <EmptyState
                illustration="orders"
                title={t("orders.emptyTitle")}
                message={t("orders.emptyMessage")}
                action={{
                  label: t("orders.requestCards"),
                  onPress: requestCards,
                }}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  )
}
