import { showDollars, type MonthTotals } from '@market/contract';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { usePalette } from '@/theme';
import { Text, Touchable } from '@/ui';
import { showMonth } from '../wording';

const HEIGHT = 96;
const BAR = 14;
const GAP = 3;
/** So that a small amount still shows beside a large one. */
const LEAST_HEIGHT = 3;

interface Props {
  trend: MonthTotals[];
  onChoose: (month: string) => void;
}

/** Sales and expenses side by side, a pair for each month. */
export function TrendChart({ trend, onChoose }: Props) {
  const palette = usePalette();
  const most = Math.max(1, ...trend.flatMap((totals) => [totals.salesCents, totals.expensesCents]));

  function bar(cents: number, x: number, color: string) {
    const height = Math.max(LEAST_HEIGHT, (cents / most) * HEIGHT);
    return (
      <Rect
        x={x}
        y={HEIGHT - height}
        width={BAR}
        height={height}
        rx={3}
        fill={cents ? color : palette.fill}
      />
    );
  }

  return (
    <View role="group" aria-label="Sales and expenses by month" className="flex-row">
      {trend.map(({ month, salesCents, expensesCents }, at) => {
        const isShown = at === trend.length - 1;
        return (
          <Touchable
            key={month}
            aria-label={`${showMonth(month)}: sales ${showDollars(salesCents)}, expenses ${showDollars(expensesCents)}`}
            onPress={() => onChoose(month)}
            className="flex-1 items-center gap-1"
          >
            <Svg width={2 * BAR + GAP} height={HEIGHT}>
              {bar(salesCents, 0, palette['success-ink'])}
              {bar(expensesCents, BAR + GAP, palette['danger-ink'])}
            </Svg>
            <Text variant="caption" strong={isShown} tone={isShown ? 'main' : 'second'}>
              {showMonth(month, 'MMM')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
