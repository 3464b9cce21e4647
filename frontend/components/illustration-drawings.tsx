import { COLORS } from "@rules/design-tokens"
import { Circle, G, Path, Rect } from "react-native-svg"

const { primary, surface: paper, header: pale } = COLORS.light

/** Each drawing fills a 220 by 200 view box. `ink` is its darkest colour. */
export type DrawingProps = { ink: string }

export function CardsDrawing({ ink }: DrawingProps) {
  return (
    <>
      <Rect
        x={22}
        y={56}
        width={170}
        height={106}
        rx={15}
        fill={primary}
        transform="rotate(9 107 109)"
      />
      <G transform="rotate(-7 112 97)">
        <Rect x={26} y={42} width={172} height={110} rx={15} fill={ink} />
        <Path
          d="M165 61a8 8 0 0 1 0 10M171 57a14 14 0 0 1 0 18M177 53a20 20 0 0 1 0 26"
          stroke={primary}
          strokeWidth={3}
          strokeLinecap="round"
          fill="none"
        />
        <Path
          d="M42 105h11v11h-11zM60 105h11v11h-11zM42 123h11v11h-11z"
          stroke={paper}
          strokeWidth={4}
          strokeLinejoin="round"
          fill="none"
        />
        <Path
          d="M58 121h5v5h-5zM63 126h5v5h-5zM68 121h5v5h-5zM58 131h5v5h-5zM68 131h5v5h-5z"
          fill={paper}
        />
      </G>
    </>
  )
}

export function ProfileDrawing({ ink }: DrawingProps) {
  return (
    <>
      <Rect
        x={62}
        y={30}
        width={108}
        height={144}
        rx={15}
        fill={primary}
        transform="rotate(9 116 102)"
      />
      <G transform="rotate(-5 106 98)">
        <Rect x={50} y={24} width={112} height={148} rx={15} fill={ink} />
        <Circle cx={106} cy={66} r={23} fill={pale} />
        <Circle cx={106} cy={60} r={8} fill={ink} />
        <Path d="M92 79a14.5 11 0 0 1 28 0a21 21 0 0 1-28 0z" fill={ink} />
        <Rect x={76} y={101} width={60} height={8} rx={4} fill={paper} />
        <Rect
          x={86}
          y={116}
          width={40}
          height={6}
          rx={3}
          fill={paper}
          opacity={0.5}
        />
        <Rect x={66} y={138} width={80} height={19} rx={8} fill={primary} />
      </G>
    </>
  )
}

export function ContactsDrawing({ ink }: DrawingProps) {
  return (
    <>
      <Rect
        x={26}
        y={58}
        width={166}
        height={100}
        rx={15}
        fill={primary}
        transform="rotate(8 109 108)"
      />
      <G transform="rotate(-6 110 97)">
        <Rect x={26} y={45} width={168} height={104} rx={15} fill={ink} />
        <Circle cx={68} cy={97} r={23} fill={pale} />
        <Circle cx={68} cy={91} r={8} fill={ink} />
        <Path d="M54 110a14.5 11 0 0 1 28 0a21 21 0 0 1-28 0z" fill={ink} />
        <Rect x={105} y={78} width={68} height={8} rx={4} fill={paper} />
        <Rect x={105} y={95} width={52} height={6} rx={3} fill={primary} />
        <Rect
          x={105}
          y={109}
          width={60}
          height={6}
          rx={3}
          fill={paper}
          opacity={0.5}
        />
      </G>
    </>
  )
}

export function ConversationDrawing({ ink }: DrawingProps) {
  return (
    <>
      <Path
        d="M104 98h76a16 16 0 0 1 16 16v56l-18-14h-74a16 16 0 0 1-16-16v-26a16 16 0 0 1 16-16z"
        fill={primary}
      />
      <Path
        d="M42 38h100a16 16 0 0 1 16 16v42a16 16 0 0 1-16 16h-96l-20 16v-74a16 16 0 0 1 16-16z"
        fill={ink}
      />
      <Rect x={46} y={60} width={90} height={8} rx={4} fill={paper} />
      <Rect
        x={46}
        y={80}
        width={58}
        height={8}
        rx={4}
        fill={paper}
        opacity={0.5}
      />
      {[124, 142, 160].map((x) => (
        <Circle key={x} cx={x} cy={133} r={5} fill={ink} />
      ))}
    </>
  )
}

export function ChartDrawing({ ink }: DrawingProps) {
  return (
    <>
      <Rect
        x={32}
        y={50}
        width={156}
        height={112}
        rx={15}
        fill={primary}
        transform="rotate(8 110 106)"
      />
      <G transform="rotate(-5 110 98)">
        <Rect x={32} y={40} width={156} height={116} rx={15} fill={ink} />
        {[26, 44, 34, 58, 78].map((height, index) => (
          <Rect
            key={height}
            x={52 + index * 25}
            y={137 - height}
            width={16}
            height={height}
            rx={5}
            fill={index === 4 ? primary : pale}
          />
        ))}
      </G>
    </>
  )
}

/** Leaves its centre free for an icon. */
export function PhoneDrawing({ ink }: DrawingProps) {
  return (
    <>
      <Rect
        x={44}
        y={62}
        width={136}
        height={86}
        rx={14}
        fill={primary}
        transform="rotate(-14 112 105)"
      />
      <Rect x={68} y={22} width={84} height={156} rx={18} fill={ink} />
      <Rect
        x={98}
        y={32}
        width={24}
        height={6}
        rx={3}
        fill={paper}
        opacity={0.4}
      />
      <Rect
        x={94}
        y={165}
        width={32}
        height={4}
        rx={2}
        fill={paper}
        opacity={0.4}
      />
    </>
  )
}

/** Leaves its centre free for an icon. */
export function TileDrawing({ ink }: DrawingProps) {
  return (
    <>
      <Rect
        x={60}
        y={52}
        width={106}
        height={106}
        rx={26}
        fill={primary}
        transform="rotate(14 113 105)"
      />
      <Rect
        x={57}
        y={47}
        width={106}
        height={106}
        rx={26}
        fill={ink}
        transform="rotate(-6 110 100)"
      />
      <Circle cx={184} cy={48} r={6} fill={primary} />
      <Circle cx={34} cy={142} r={4} fill={primary} />
    </>
  )
}
