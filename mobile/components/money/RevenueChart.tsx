import { daysBetween, formatDay, plusDays } from '@vialdesk/domain/calendar';
import { formatRupees } from '@vialdesk/domain/money/amount';
import type { Span } from '@vialdesk/domain/money/periods';
import type { RevenueDay } from '@vialdesk/domain/money/revenue';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Line, Rect, Svg, Text } from 'react-native-svg';
import { colours, fonts } from '@/constants/theme';
import { axisMarks, shortRupees } from '@/utils/chartScale';

const HEIGHT = 180;
const TOP = 10;
const FOOT = 24;
const AXIS_WIDTH = 48;
const WEEK = 7;
const lettering = { fontFamily: fonts.regular, fontSize: 12, fill: colours.inkSoft };

/** A bar for each day of the span, and room for at least a week. A screen reader hears every figure. */
export function RevenueChart({
  days,
  span,
}: {
  days: readonly RevenueDay[];
  span: Span;
}): ReactNode {
  const [width, setWidth] = useState(0);
  const shown = days.filter(({ date }) => date >= span.from && date <= span.to).reverse();
  const slots = Math.max(WEEK, daysBetween(span.from, span.to) + 1);
  const slot = (width - AXIS_WIDTH) / slots;
  const barWidth = Math.min(32, slot * 0.7);
  const middleOf = (place: number): number => AXIS_WIDTH + (place + 0.5) * slot;

  const marks = axisMarks(shown.map((day) => Number(day.revenue)));
  const [low, high] = [Math.min(...marks), Math.max(...marks)];
  const yOf = (value: number): number =>
    TOP + ((high - value) / (high - low)) * (HEIGHT - TOP - FOOT);

  const labelEvery = Math.ceil(28 / slot);
  const labelled = Array.from({ length: slots }, (_, place) => place).filter(
    (place) => place % labelEvery === 0 && middleOf(place) < width - 8,
  );
  const spoken = shown.map(
    (day) => `${formatDay(day.date, 'd MMMM')}, ${formatRupees(day.revenue)}`,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Revenue by day: ${spoken.join('; ') || 'none yet'}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > AXIS_WIDTH && (
        <Svg width={width} height={HEIGHT}>
          {marks.map((mark) => (
            <G key={mark}>
              <Line
                x1={AXIS_WIDTH}
                x2={width}
                y1={yOf(mark)}
                y2={yOf(mark)}
                stroke={mark === 0 ? colours.fieldEdge : colours.hairline}
              />
              <Text x={AXIS_WIDTH - 6} y={yOf(mark) + 4} textAnchor="end" {...lettering}>
                {shortRupees(mark)}
              </Text>
            </G>
          ))}
          {shown.map(({ date, revenue }) => (
            <Rect
              key={date}
              x={middleOf(daysBetween(span.from, date)) - barWidth / 2}
              y={yOf(Math.max(0, Number(revenue)))}
              width={barWidth}
              height={Math.abs(yOf(Number(revenue)) - yOf(0))}
              rx={2}
              fill={colours.brandEdge}
            />
          ))}
          {labelled.map((place) => (
            <Text key={place} x={middleOf(place)} y={HEIGHT - 6} textAnchor="middle" {...lettering}>
              {formatDay(plusDays(span.from, place), slot > 52 ? 'EEE d' : 'd')}
            </Text>
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
});
