import { Pressable } from 'react-native';

/** A radio button that shows `children` in place of its `label`, ringed when selected. */
export function PictureOption({
  label,
  isSelected,
  onPress,
  className = 'rounded-full',
  children,
}) {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={`border-[3px] p-0.5 active:opacity-70 ${isSelected ? 'border-primary' : 'border-background'} ${className}`}
    >
      {children}
    </Pressable>
  );
}
