import type { ReactNode } from "react"

import { Document } from "./document.tsx"
import { Icon, type IconName } from "./icon.tsx"

export function Illustration({ icon }: { icon: IconName }) {
  return (
    <div className="illustration">
      <div className="illustration-card">
        <Icon name={icon} />
      </div>
    </div>
  )
}

type MessageProps = {
  icon: IconName
  title: string
  description: string
  /** Buttons below the description. */
  children?: ReactNode
}

/** A whole document: an illustration, a title and one explanation. */
export function Message({ icon, title, description, children }: MessageProps) {
  return (
    <Document title={title}>
      <div className="message">
        <Illustration icon={icon} />
        <h1>{title}</h1>
        <p className="muted">{description}</p>
        {children}
      </div>
    </Document>
  )
}
