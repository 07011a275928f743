import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { INKS } from '../constants/theme';

const RING_XS = [46, 62, 78, 94];
const LINES = [
  { y: 52, length: 38, ticked: true },
  { y: 72, length: 30, ticked: true },
  { y: 92, length: 22, ticked: false },
];

/** A child's notice book, with a pencil ticking off tomorrow's things. */
export function NotebookPicture({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size * 0.875} viewBox="0 0 160 140">
        <Circle cx={80} cy={72} r={66} fill={INKS.cover} opacity={0.16} />
        <G transform="rotate(-7 70 72)">
          <Rect
            x={27}
            y={23}
            width={90}
            height={104}
            rx={12}
            fill={INKS.cover}
          />
          <Rect
            x={31}
            y={20}
            width={80}
            height={100}
            rx={9}
            fill={INKS.paper}
          />
          {RING_XS.map(x => (
            <Rect
              key={x}
              x={x - 2}
              y={12}
              width={5}
              height={18}
              rx={2.5}
              fill={INKS.coverShade}
            />
          ))}
          {LINES.map(({ y, length, ticked }) => (
            <G key={y} strokeLinecap="round" strokeLinejoin="round">
              <Circle
                cx={47}
                cy={y}
                r={6.5}
                fill={ticked ? INKS.tick : INKS.rule}
              />
              {ticked && (
                <Path
                  d={`M44 ${y}l2.2 2.4 4-4.6`}
                  fill="none"
                  stroke={INKS.paper}
                  strokeWidth={1.8}
                />
              )}
              <Path
                d={`M61 ${y}h${length}`}
                stroke={INKS.rule}
                strokeWidth={5}
              />
            </G>
          ))}
        </G>
        <G transform="rotate(32 120 76)">
          <Rect
            x={113}
            y={32}
            width={14}
            height={16}
            rx={4}
            fill={INKS.eraser}
          />
          <Rect x={113} y={43} width={14} height={56} fill={INKS.pencil} />
          <Rect x={122} y={43} width={5} height={56} fill={INKS.pencilShade} />
          <Path d="M113 99h14l-7 17z" fill={INKS.wood} />
          <Path d="M117.3 109.5h5.4l-2.7 6.5z" fill={INKS.lead} />
        </G>
        <Path d="M13 36l2 6 6 2-6 2-2 6-2-6-6-2 6-2z" fill={INKS.pencil} />
        <Circle cx={143} cy={104} r={3.5} fill={INKS.eraser} />
      </Svg>
    </View>
  );
}
