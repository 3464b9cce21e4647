import { useTranslation } from "react-i18next"
import { Button } from "@/components/button"
import { useConfirm } from "@/components/confirm"
import { Notice } from "@/components/notice"
import { useToast } from "@/components/toast"
import { listCardDestinations } from "@/lib/card-destinations"
import { useCards } from "@/services/api/cards"
import { getErrorMessage } from "@/services/api/error-message"
import { useMenuDeletion, type Menu } from "@/services/api/menus"

type MenuUsageProps = { menu: Menu; onDeleted: () => void }

/** Says how many cards open the menu, or offers to delete it when none does. */
export function MenuUsage({ menu, onDeleted }: MenuUsageProps) {
  const { t } = useTranslation()
  const { data: cards = [] } = useCards()
  const deletion = useMenuDeletion()
  const confirm = useConfirm()
  const toast = useToast()
  const count = cards.filter((card) =>
    listCardDestinations(card).some(({ menuId }) => menuId === menu.id),
  ).length

  async function deleteMenu() {
    const isConfirmed = await confirm({
      title: t("menus.deleteTitle", { name: menu.name }),
      message: t("menus.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    })
    if (!isConfirmed) return

    try {
      await deletion.mutateAsync(menu.id)
      toast.showSuccess(t("menus.deleted"))
      onDeleted()
    } catch (error) {
      toast.showError(getErrorMessage(error, t))
    }
  }

  if (count > 0) return <Notice message={t("menus.usage", { count })} />
  return (
    <Button
      label={t("menus.delete")}
      variant="dangerText"
      isBusy={deletion.isPending}
      onPress={deleteMenu}
    />
  )
}
