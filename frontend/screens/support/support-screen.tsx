import { useTranslation } from "react-i18next"
import { Button } from "@/components/button"
import { EmptyState } from "@/components/empty-state"
import { GroupedList } from "@/components/grouped-list"
import { ListGroup } from "@/components/list-group"
import { ListRow } from "@/components/list-row"
import { QueryState } from "@/components/query-state"
import { Screen } from "@/components/screen"
import { ListSkeleton } from "@/components/skeleton"
import type { ScreenProps } from "@/navigation/route-params"
import { useSupportRequests } from "@/services/api/support"
import { SupportRequestRow } from "./support-request-row"

export function SupportScreen({ navigation }: ScreenProps<"Support">) {
  const { t } = useTranslation()
  const query = useSupportRequests()
  const hasRequests = Boolean(query.data?.length)

  const newRequestAction = {
    label: t("support.newRequest"),
    icon: "add",
    onPress: () => navigation.navigate("NewSupportRequest"),
  } as const
  const openAssistant = () =>
    navigation.navigate("Assistant", undefined, { pop: true })

  const assistantRow = (
    <ListGroup>
      <ListRow
        icon="sparkles-outline"
        title={t("support.askAssistant")}
        subtitle={t("support.askAssistantHint")}
        onPress={openAssistant}
      />
    </ListGroup>
  )

  return (
    <Screen
      title={t("support.title")}
      isScrollable={query.data !== undefined && !hasRequests}
      onRefresh={() => query.refetch()}
      footer={hasRequests && <Button {...newRequestAction} />}
    >
      <QueryState
        query={query}
        skeleton={<ListSkeleton rowCount={3} />}
        isPadded
      >
        {(requests) =>
          hasRequests ? (
            <GroupedList
              data={requests}
              keyExtractor={({ id }) => id}
              header={assistantRow}
              onRefresh={() => query.refetch()}
              renderItem={(request) => (
                <SupportRequestRow
                  request={request}
                  onPress={() =>
                    navigation.navigate("SupportThread", {
                      requestId: request.id,
                    })
                  }
                />
              )}
            />
          ) : (
            <EmptyState
              illustration="support"
              title={t("support.emptyTitle")}
              message={t("support.emptyMessage")}
              action={newRequestAction}
              secondaryAction={{
                label: t("support.askAssistant"),
                onPress: openAssistant,
              }}
            />
          )
        }
      </QueryState>
    </Screen>
  )
}
