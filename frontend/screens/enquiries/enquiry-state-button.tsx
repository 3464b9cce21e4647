import { useTranslation } from "react-i18next"

import { Button } from "@/components/button"
import { useToast } from "@/components/toast"
import { useSetEnquiryState } from "@/services/api/enquiries"
import type { Enquiry } from "@/services/api/enquiry-cache"
import { getErrorMessage } from "@/services/api/error-message"

/** Closes an open enquiry, and reopens a closed one. */
export function EnquiryStateButton({ enquiry }: { enquiry: Enquiry }) {
  const { t } = useTranslation()
  const toast = useToast()
  const { mutate, isPending } = useSetEnquiryState(enquiry.id)
  const isClosed = enquiry.state === "closed"

  function toggleState() {
    mutate(isClosed ? "open" : "closed", {
      onSuccess: () =>
        toast.showSuccess(
          isClosed
            ? t("enquiries.detail.reopenedToast")
            : t("enquiries.detail.closedToast"),
        ),
      onError: (error) => toast.showError(getErrorMessage(error, t)),
    })
  }

  return (
    <Button
      variant="text"
      size="small"
      icon={isClosed ? "arrow-undo" : "checkmark-done"}
      label={
        isClosed
          ? t("enquiries.detail.reopen")
          : t("enquiries.detail.markClosed")
      }
      isBusy={isPending}
      onPress={toggleState}
    />
  )
}
