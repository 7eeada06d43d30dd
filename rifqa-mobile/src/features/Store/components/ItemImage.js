import { View } from 'react-native';
import { RemoteImage } from '../../../components/display/RemoteImage';

/** Decorative: the item's name is always beside it. `className` sets its size and shape. */
export function ItemImage({ url, className = 'h-14 w-14 rounded-field' }) {
  return (
    <View aria-hidden>
      <RemoteImage url={url} label="" fallbackIcon="gift-outline" className={className} />
    </View>
  );
}
