import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { Card } from '../../../components/layout/Card';
import { ItemImage } from './ItemImage';
import { PriceAndStock } from './PriceAndStock';

export function ItemCard({ item, onPress }) {
  return (
    <Card isPadded={false} onPress={onPress} className="grow">
      <ItemImage
        url={item.imageUrl}
        className={`aspect-[5/4] w-full ${item.stock === 0 ? 'opacity-40' : ''}`}
      />
      <View className="grow justify-between gap-1 p-3">
        <AppText variant="strong" numberOfLines={2}>
          {item.name}
        </AppText>
        <PriceAndStock item={item} className="justify-between" />
      </View>
    </Card>
  );
}
