import { ListRow } from '../../../components/layout/ListRow';
import { ItemImage } from './ItemImage';
import { PriceAndStock } from './PriceAndStock';

export function ItemRow({ item, ...rowProps }) {
  return (
    <ListRow title={item.name} leading={<ItemImage url={item.imageUrl} />} {...rowProps}>
      <PriceAndStock item={item} />
    </ListRow>
  );
}
