import { Pressable, View } from 'react-native';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Card } from './Card';

/**
 * A card with `leading` (IconBadge, AvatarPortrait), text, `children` under the text, and
 * `trailing` (a value or Tag). `action` holds a separate control, outside the pressable area.
 */
export function ListRow({ title, subtitle, leading, trailing, action, onPress, children }) {
  const rowClasses = 'min-h-16 flex-1 flex-row items-center gap-3 px-4 py-3';
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <AppText variant="strong">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" tone="muted">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
      {onPress && !trailing && !action ? (
        <Icon name="chevron-forward" tone="muted" size={18} />
      ) : null}
    </>
  );

  return (
    <Card isPadded={false} className="flex-row items-center">
      {onPress ? (
        <Pressable role="button" onPress={onPress} className={`${rowClasses} active:opacity-70`}>
          {content}
        </Pressable>
      ) : (
        <View className={rowClasses}>{content}</View>
      )}
      {action ? <View className="pe-3">{action}</View> : null}
    </Card>
  );
}
