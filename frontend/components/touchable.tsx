import { Pressable, type PressableProps } from "react-native"

/** The base of every control: a button role and a visible pressed state. */
export function Touchable({
  role = "button",
  className = "",
  ...props
}: PressableProps) {
  return (
    <Pressable
      role={role}
      className={`active:opacity-60 ${className}`}
      {...props}
    />
  )
}
