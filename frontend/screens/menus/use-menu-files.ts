import { useState } from "react"
import { useMediaUploads } from "@/services/api/media-uploads"
import type { Menu } from "@/services/api/menus"

/** Photos and the PDF are kept apart, so switching the format loses neither. */
export function useMenuFiles(menu: Menu | undefined) {
  const [format, setFormat] = useState(menu?.format ?? "photos")
  const photoUploads = useMediaUploads(
    menu?.format === "photos" ? menu.mediaKeys : [],
  )
  const pdfUploads = useMediaUploads(
    menu?.format === "pdf" ? menu.mediaKeys : [],
  )
  const uploads = format === "pdf" ? pdfUploads : photoUploads
  const isChanged =
    !uploads.isSettled || uploads.keys.join() !== (menu?.mediaKeys ?? []).join()

  return { format, setFormat, uploads, isChanged }
}
