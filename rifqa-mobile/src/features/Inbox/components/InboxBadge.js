import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { formatItemCount, useInboxSections } from '../inbox.hooks';

const POLL_INTERVAL_MS = 60_000;

/** The tab's count. It is always mounted, also at a gate with poor signal, so it polls slowly. */
export function InboxBadge() {
  const countText = formatItemCount(useInboxSections({ refetchInterval: POLL_INTERVAL_MS }));
  if (!countText) return null;
  return (
    <View className="absolute -end-1 -top-1 min-w-[22px] rounded-full border-2 border-card bg-danger px-1">
      <AppText
        variant="tag"
        tone="onPrimary"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
      >
        {countText}
      </AppText>
    </View>
  );
}
