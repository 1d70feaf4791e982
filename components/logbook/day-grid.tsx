import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { color, FONT_FAMILY, typography } from '@/constants/theme';
import type { LocalDate } from '@/core/calendar';
import { GRID_COLUMNS, type DayCell } from '@/core/logbook/year-grid';
import { useFormat } from '@/hooks/use-format';

type Props = {
  cells: DayCell[];
  perDay: Map<LocalDate, number> | undefined;
  /** The colour for no session, for one, and so on. The last also stands for more. */
  shades: string[];
};

const [PITCH, SIDE, TOP] = [12, 10, 18];
const [WIDTH, HEIGHT] = [GRID_COLUMNS * PITCH, TOP + 7 * PITCH];

function square({ column, row }: DayCell): string {
  return `M${column * PITCH} ${TOP + row * PITCH}h${SIDE}v${SIDE}h-${SIDE}z`;
}

/** One path for each shade, which is far cheaper than a view for each day. */
export function DayGrid({ cells, perDay, shades }: Props): ReactElement {
  const format = useFormat();
  const levelOf = ({ date }: DayCell): number =>
    Math.min(perDay?.get(date) ?? 0, shades.length - 1);
  return (
    <View aria-hidden style={styles.box}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {cells
          .filter(({ date }) => date.endsWith('-01'))
          .map(({ date, column }) => (
            <SvgText
              key={date}
              x={column * PITCH}
              y={PITCH}
              fill={color.textFaint}
              fontFamily={FONT_FAMILY}
              fontSize={typography.caption.fontSize}
            >
              {format.datePart(date, { month: 'short' })}
            </SvgText>
          ))}
        {shades.map((shade, level) => (
          <Path
            key={level}
            fill={shade}
            d={cells
              .filter((cell) => levelOf(cell) === level)
              .map(square)
              .join('')}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { aspectRatio: WIDTH / HEIGHT },
});
