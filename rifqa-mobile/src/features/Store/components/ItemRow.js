import { ListRow } from '../../../components/layout/ListRow';
import { ItemImage } from './ItemImage';
import { PriceAndStock } from './PriceAndStock';

/** `children` replace the price and stock. */
export function ItemRow({ item, children, ...rowProps }) {
  return (
    <ListRow title={item.name} leading={<ItemImage url={item.imageUrl} />} {...rowProps}>
      {children ?? <PriceAndStock item={item} />}
    </ListRow>
  );
}
