// Free of zod, so screens can import a limit without bundling the schemas.
export const MAX_LINE_QUANTITY = 20;
export const MAX_ORDER_LINES = 50;
export const MAX_LINE_OPTIONS = 60;
export const MAX_ITEM_NOTE_LENGTH = 140;
export const MAX_ORDER_NOTE_LENGTH = 250;
export const MAX_REASON_LENGTH = 200;
export const MAX_COUPON_CODE_LENGTH = 32;
export const MAX_SEARCH_QUERY_LENGTH = 80;
export const MAX_PRICE_CENTS = 100_000;
export const MAX_ORDER_CENTS = 1_000_000;
export const SIGN_IN_CODE_LENGTH = 6;
export const PICKUP_CODE_LENGTH = 6;

/** The values that `GET /images/:id?width=` accepts, in pixels. */
export const IMAGE_WIDTHS = [160, 480, 960] as const;
export type ImageWidth = (typeof IMAGE_WIDTHS)[number];
