import { View } from 'react-native';
import { Card } from '../layout/Card';
import { AppText } from './AppText';

/** A card of `{ label, value }` rows. A row without a value is left out. */
export function FactList({ facts }) {
  return (
    <Card isPadded={false} className="px-4">
      {facts
        .filter((fact) => fact.value)
        .map(({ label, value }, index) => (
          <View
            key={label}
            className={`flex-row items-center gap-4 py-3 ${index > 0 ? 'border-t border-border' : ''}`}
          >
            <AppText variant="caption" tone="muted">
              {label}
            </AppText>
            <AppText variant="label" align="end" className="flex-1">
              {value}
            </AppText>
          </View>
        ))}
    </Card>
  );
}
