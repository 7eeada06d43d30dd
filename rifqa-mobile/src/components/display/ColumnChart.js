import { useState } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { FONT_FAMILIES } from '../../constants/theme';
import { getDirectionProps } from '../../services/appearance';
import { Card } from '../layout/Card';
import { useTheme } from '../layout/ThemedRoot';
import { AppText } from './AppText';
import { Tag } from './Tag';

const CHART_HEIGHT = 200;

/** `rows` are `{ label, [key]: number }` with unique labels. `series` are `{ key, label, tone }`. */
export function ColumnChart({ title, rows, series, isStacked = false }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const theme = {
    background: colors.card,
    plotBackground: colors.card,
    grid: colors.border,
    axis: colors.border,
    text: colors.text,
    mutedText: colors.muted,
    typography: { fontFamily: FONT_FAMILIES.regular },
  };

  return (
    <Card className="gap-2">
      <AppText variant="strong" role="heading">
        {title}
      </AppText>
      <View {...getDirectionProps('ltr')}>
        <View
          style={{ height: CHART_HEIGHT }}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          {width > 0 ? (
            <BarChart
              accessibilityLabel={title}
              data={rows}
              xKey="label"
              series={series.map(({ key, label, tone }) => ({
                yKey: key,
                label,
                color: colors[tone],
              }))}
              mode={isStacked ? 'stacked' : 'grouped'}
              legend={false}
              theme={theme}
              width={width}
              height={CHART_HEIGHT}
            />
          ) : null}
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {series.map(({ key, label, tone }) => (
          <Tag key={key} label={label} tone="muted" dotColor={colors[tone]} />
        ))}
      </View>
    </Card>
  );
}
