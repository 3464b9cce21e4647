import { useNavigation } from "@react-navigation/native"
import { formatCardCode } from "@rules/card-code"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/button"
import { Notice } from "@/components/notice"
import { useDestinationSummary } from "@/components/use-destination-summary"
import { getLiveDestination } from "@/lib/card-destinations"
import { classifyQrContent } from "@/lib/qr-content"
import { useCurrentMinute } from "@/lib/use-current-minute"
import type { VCardContact } from "@/lib/vcard-contact"
import { useCurrentUser } from "@/services/api/account"
import { useCards } from "@/services/api/cards"
import { ScannedLink } from "./scanned-link"
import { ScanSummaryCard } from "./scan-summary-card"

/** What a scanned QR code is, with the action that suits it. */
export function ScanSummary({ content }: { content: string }) {
  const { t } = useTranslation()
  const { publicBaseUrl } = useCurrentUser()
  const qrContent = classifyQrContent(content, publicBaseUrl)

  switch (qrContent.kind) {
    case "card":
      return <ScannedCard code={qrContent.code} />
    case "link":
      return <ScannedLink link={qrContent.link} />
    case "contact":
      return <ScannedContact contact={qrContent.contact} />
    case "upi":
      return (
        <ScanSummaryCard
          kind="upi"
          title={qrContent.upiId}
          details={[qrContent.payeeName]}
        >
          <Notice message={t("tools.scan.upiNote")} />
        </ScanSummaryCard>
      )
    case "text":
      return (
        <ScanSummaryCard
          kind="text"
          title={t("tools.scan.textTitle")}
          details={[t("tools.scan.textDetail")]}
        />
      )
  }
}

function ScannedCard({ code }: { code: string }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const summarizeDestination = useDestinationSummary()
  const now = useCurrentMinute()
  const card = useCards().data?.find((ownCard) => ownCard.code === code)

  if (!card) {
    return (
      <ScanSummaryCard
        kind="card"
        title={formatCardCode(code)}
        details={[t("tools.scan.notYourCard")]}
      >
        <Button
          label={t("tools.scan.activateCard")}
          onPress={() => navigation.navigate("ActivateCard", { code })}
        />
      </ScanSummaryCard>
    )
  }
  return (
    <ScanSummaryCard
      kind="card"
      title={card.name}
      details={[summarizeDestination(getLiveDestination(card, now)).line]}
    >
      <Button
        label={t("tools.scan.openCard")}
        onPress={() => navigation.navigate("CardDetail", { cardId: card.id })}
      />
    </ScanSummaryCard>
  )
}

function ScannedContact({ contact }: { contact: VCardContact }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { name, company, phone, email } = contact
  const [title = "", ...details] = [name, company, phone, email].filter(Boolean)

  return (
    <ScanSummaryCard kind="contact" title={title} details={details}>
      <Button
        label={t("tools.scan.saveContact")}
        icon="person-add-outline"
        onPress={() =>
          navigation.navigate("ContactForm", { initialValues: contact })
        }
      />
    </ScanSummaryCard>
  )
}
