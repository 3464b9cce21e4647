import * as icons from "ionicons/icons/index.js"

/** An Ionicons name in camel case, such as `logoWhatsapp`. */
export type IconName = Exclude<keyof typeof icons, "default">

/** A decorative inline icon, sized by the font size and in the text colour. */
export function Icon({ name }: { name: IconName }) {
  const dataUrl = icons[name]
  return (
    <span
      className="icon"
      aria-hidden="true"
      dangerouslySetInnerHTML={{ __html: dataUrl.slice(dataUrl.indexOf("<")) }}
    />
  )
}
