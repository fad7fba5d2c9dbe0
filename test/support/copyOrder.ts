import { sql } from 'kysely';

/** Inserts a copy of an order and its payment for each of `minuteOffsets`, with its times moved by that offset. */
export async function copyOrder(
  server,
  orderId: string,
  minuteOffsets: number[],
) {
  await sql`
    WITH copies AS (
      SELECT gen_random_uuid() AS id, copy_number, minutes * interval '1 minute' AS shift
      FROM unnest(${minuteOffsets}::float8[]) WITH ORDINALITY AS offsets (minutes, copy_number)
    ), inserted_orders AS (
      INSERT INTO orders
      SELECT copy.* FROM orders, copies, jsonb_populate_record(orders, jsonb_build_object(
        'id', copies.id,
        'idempotency_key', copies.id,
        'pickup_code', left(pickup_code, 3) || upper(lpad(to_hex(copy_number), 3, '0')),
        'created_at', created_at + shift,
        'pickup_at', pickup_at + shift,
        'ready_estimate_at', ready_estimate_at + shift,
        'accept_deadline_at', accept_deadline_at + shift,
        'accepted_at', accepted_at + shift,
        'ready_at', ready_at + shift
      )) AS copy
      WHERE orders.id = ${orderId}
    )
    INSERT INTO payments
    SELECT copy.* FROM payments, copies, jsonb_populate_record(payments, jsonb_build_object(
      'id', gen_random_uuid(),
      'order_id', copies.id,
      'processor_reference', copies.id,
      'captured_at', captured_at + shift,
      'refunded_at', refunded_at + shift
    )) AS copy
    WHERE payments.order_id = ${orderId}
  `.execute(server.db);
}
