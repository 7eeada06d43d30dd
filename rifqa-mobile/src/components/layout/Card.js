import { Pressable, View } from 'react-native';
import { SHADOWS } from '../../constants/theme';

/** A card. It is a button when `onPress` is given, and must then hold no other control. */
export function Card({ onPress, isPadded = true, className = '', ...props }) {
  const classes = `rounded-card border border-border bg-card ${isPadded ? 'p-4' : 'overflow-hidden'} ${className}`;
  if (!onPress) return <View className={classes} style={SHADOWS.card} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${classes} active:opacity-70`}
      style={SHADOWS.card}
      {...props}
    />
  );
}
