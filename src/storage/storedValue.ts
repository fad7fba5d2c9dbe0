const CHECKSUM_MODULUS = 2 ** 31 - 1;

function calculateChecksum(text: string): number {
  let checksum = 0;
  for (let index = 0; index < text.length; index++) {
    checksum = (checksum * 31 + text.charCodeAt(index)) % CHECKSUM_MODULUS;
  }
  return checksum;
}

/** Serializes `value` with a checksum, which detects a damaged entry of any shape without loading its schema. */
export function encodeStoredValue(value: unknown): string {
  const json = JSON.stringify(value);
  return `{"checksum":${calculateChecksum(json)},"value":${json}}`;
}

/** Throws unless `text` is an intact result of encodeStoredValue. */
export function decodeStoredValue<Value>(text: string): Value {
  const { checksum, value } = JSON.parse(text);
  if (checksum !== calculateChecksum(JSON.stringify(value))) {
    throw new Error('Stored value does not match its checksum');
  }
  return value;
}
