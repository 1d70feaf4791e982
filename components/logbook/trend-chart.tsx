import { memo, type ReactElement } from 'react';
import Svg from 'react-native-svg';
// The package's index would bundle every kind of chart, and two copies of its core.
import { VictoryAxis } from 'victory-native/lib/components/victory-axis';
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import { VictoryScatter } from 'victory-native/lib/components/victory-scatter';

import { color, FONT_FAMILY, space, typography } from '@/constants/theme';
import { addDays, daysBetween } from '@/core/calendar';
import { toDegrees } from '@/core/temperature';
import { useFormat } from '@/hooks/use-format';
import type { TrendPoint } from '@/lib/logbook/trend-reads';

type Props = { points: TrendPoint[]; ink: string; width: number; height: number };

const padding = { top: space.gap, right: 32, bottom: 24, left: 36 };
const tickLabels = {
  fill: color.textFaint,
  fontFamily: FONT_FAMILY,
  fontSize: typography.caption.fontSize,
  padding: space.gap,
};
const axisStyle = { axis: { stroke: 'none' }, grid: { stroke: color.border }, tickLabels };

/** Days from the first point run along the bottom. `points` must not be empty. */
export const TrendChart = memo(function TrendChart({
  points,
  ink,
  width,
  height,
}: Props): ReactElement {
  const format = useFormat();
  const start = points[0]?.date ?? '';
  const data = points.map(({ date, temperature }) => ({
    x: daysBetween(start, date),
    y: toDegrees(temperature, format.unit),
  }));
  const span = Math.max(...data.map(({ x }) => x));
  const degrees = data.map(({ y }) => y);
  const domain: Record<'x' | 'y', [number, number]> = {
    x: span > 0 ? [0, span] : [-1, 1],
    y: [Math.floor(Math.min(...degrees)) - 1, Math.ceil(Math.max(...degrees)) + 1],
  };
  const frame = { width, height, padding, domain, standalone: false };
  const dateAt = (days: number): string =>
    format.datePart(addDays(start, days), {
      month: 'short',
      ...(span > 180 ? { year: 'numeric' } : { day: 'numeric' }),
    });

  return (
    <Svg width={width} height={height}>
      <VictoryAxis
        {...frame}
        tickValues={[...new Set([0, Math.round(span / 2), span])]}
        tickFormat={dateAt}
        style={axisStyle}
      />
      <VictoryAxis
        {...frame}
        dependentAxis
        tickCount={4}
        tickFormat={format.number}
        style={axisStyle}
      />
      {span > 0 && (
        <VictoryLine {...frame} data={data} style={{ data: { stroke: ink, strokeWidth: 2 } }} />
      )}
      <VictoryScatter {...frame} data={data} size={2.5} style={{ data: { fill: ink } }} />
    </Svg>
  );
});
