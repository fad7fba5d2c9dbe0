import { buildColumnList, type JsonRow } from '../database/jsonRows';

export interface OrderWrite {
  orderColumns: JsonRow;
  paymentColumns: JsonRow;
}

/** In `writesJson` each write has its `index`, by which the statement reports those that it applied. */
export function serializeOrderWrites(writes: OrderWrite[]) {
  return {
    orderColumns: buildColumnList(writes.map(write => write.orderColumns)),
    paymentColumns: buildColumnList(writes.map(write => write.paymentColumns)),
    writesJson: JSON.stringify(
      writes.map((write, index) => ({ ...write, index })),
    ),
  };
}
