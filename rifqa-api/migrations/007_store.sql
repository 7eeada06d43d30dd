CREATE TABLE store_items (
  association_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  season_id uuid NOT NULL,
  name text NOT NULL,
  price_coins integer NOT NULL CHECK (price_coins > 0),
  stock integer NOT NULL CONSTRAINT stock_not_negative CHECK (stock >= 0),
  image_file_id uuid,
  archived boolean NOT NULL DEFAULT false,
  PRIMARY KEY (association_id, id),
  FOREIGN KEY (association_id, season_id) REFERENCES seasons,
  FOREIGN KEY (association_id, image_file_id) REFERENCES files
);
CREATE INDEX store_items_by_season ON store_items (association_id, season_id);

CREATE TABLE orders (
  association_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  season_id uuid NOT NULL,
  item_id uuid NOT NULL,
  buyer_id uuid NOT NULL,
  qty integer NOT NULL CHECK (qty > 0),
  -- Unit price at the time of purchase.
  price_coins integer NOT NULL,
  code text NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'collected', 'cancelled')),
  txn_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  -- When and by whom the order was collected or cancelled.
  resolved_at timestamptz,
  resolved_by uuid,
  PRIMARY KEY (association_id, id),
  UNIQUE (association_id, season_id, code),
  FOREIGN KEY (association_id, resolved_by) REFERENCES people,
  FOREIGN KEY (association_id, item_id) REFERENCES store_items,
  FOREIGN KEY (association_id, season_id, buyer_id) REFERENCES memberships,
  FOREIGN KEY (association_id, txn_id) REFERENCES coin_txns
);
CREATE INDEX orders_by_buyer ON orders (association_id, season_id, buyer_id, seq);
CREATE INDEX orders_by_status ON orders (association_id, season_id, status, seq);

-- The basket of a CoinTxn of kind 'counter'. Undoing the sale returns these quantities to stock.
CREATE TABLE counter_sale_lines (
  association_id uuid NOT NULL,
  txn_id uuid NOT NULL,
  item_id uuid NOT NULL,
  qty integer NOT NULL CHECK (qty > 0),
  -- Unit price at the time of sale.
  price_coins integer NOT NULL,
  PRIMARY KEY (association_id, txn_id, item_id),
  FOREIGN KEY (association_id, txn_id) REFERENCES coin_txns,
  FOREIGN KEY (association_id, item_id) REFERENCES store_items
);
