import type { ReactNode } from "react"

import { Icon, type IconName } from "./icon.tsx"

type TopicCardProps = {
  icon: IconName
  title: string
  text: string
  children?: ReactNode
}

export function TopicCard({ icon, title, text, children }: TopicCardProps) {
  return (
    <section className="card stack">
      <h2 className="topic-title">
        <span className="icon-circle">
          <Icon name={icon} />
        </span>
        {title}
      </h2>
      <p className="muted">{text}</p>
      {children}
    </section>
  )
}
