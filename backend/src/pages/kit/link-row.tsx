import { Icon, type IconName } from "./icon.tsx"

type LinkRowProps = {
  href: string
  icon: IconName
  label: string
  detail?: string
}

/** One item of a `<ul className="card rows">`. */
export function LinkRow({ href, icon, label, detail }: LinkRowProps) {
  return (
    <li>
      <a className="row" href={href} rel="nofollow">
        <span className="icon-circle">
          <Icon name={icon} />
        </span>
        <span className="row-label">{label}</span>
        {detail && <span className="muted small">{detail}</span>}
        <Icon name="chevronForward" />
      </a>
    </li>
  )
}
