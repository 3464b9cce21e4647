import type { IconName } from "./kit/icon.tsx"
import { Message } from "./kit/message.tsx"
import { useTranslation } from "./kit/page-context.ts"
import { definePage } from "./kit/page.tsx"

const ICONS = {
  paused: "pause",
  suspended: "ban",
  unassigned: "qrCodeOutline",
  unknown: "help",
} satisfies Record<string, IconName>

type CardStatusProps = { status: keyof typeof ICONS }

function CardStatus({ status }: CardStatusProps) {
  const { t } = useTranslation()
  return (
    <Message
      icon={ICONS[status]}
      title={t(`cardStatus.${status}.title`)}
      description={t(`cardStatus.${status}.description`)}
    />
  )
}

export const cardStatusPage = definePage({ Component: CardStatus })
