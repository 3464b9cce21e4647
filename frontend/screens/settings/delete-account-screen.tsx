import { DELETION_DELAY_DAYS } from "@rules/account-limits"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/button"
import { useConfirm } from "@/components/confirm"
import { ListGroup } from "@/components/list-group"
import { Notice } from "@/components/notice"
import { Screen } from "@/components/screen"
import { useDeleteAccount } from "@/services/api/account"
import { getErrorMessage } from "@/services/api/error-message"
import { ExportRow } from "./export-row"
import { FactRow } from "./fact-row"

const CONSEQUENCES = [
  { key: "cards", icon: "card-outline" },
  { key: "profiles", icon: "eye-off-outline" },
  { key: "data", icon: "trash-outline" },
] as const

export function DeleteAccountScreen() {
  const { t } = useTranslation()
  const confirm = useConfirm()
  const deletion = useDeleteAccount()
  const delay = { dayCount: DELETION_DELAY_DAYS }

  async function handleDelete() {
    const isConfirmed = await confirm({
      title: t("deleteAccount.confirm.title"),
      message: t("deleteAccount.confirm.message"),
      confirmLabel: t("deleteAccount.confirm.action"),
      cancelLabel: t("deleteAccount.confirm.cancel"),
      isDestructive: true,
    })
    if (isConfirmed) deletion.mutate()
  }

  return (
    <Screen
      title={t("deleteAccount.title")}
      footer={
        <>
          {deletion.error && (
            <Notice
              tone="danger"
              message={getErrorMessage(deletion.error, t)}
            />
          )}
          <Button
            variant="danger"
            label={t("deleteAccount.action")}
            isBusy={deletion.isPending}
            onPress={handleDelete}
          />
        </>
      }
    >
      <Notice
        tone="warning"
        title={t("deleteAccount.collectCards.title")}
        message={t("deleteAccount.collectCards.text")}
      />
      <ListGroup>
        {CONSEQUENCES.map(({ key, icon }) => (
          <FactRow
            key={key}
            icon={icon}
            isDestructive
            title={t(`deleteAccount.${key}.title`, delay)}
            text={t(`deleteAccount.${key}.text`)}
          />
        ))}
      </ListGroup>
      <ListGroup title={t("deleteAccount.keepCopy")}>
        <ExportRow />
      </ListGroup>
    </Screen>
  )
}
