/** The numbers that an id may stand for. */
const readingsOf = (id: string): bigint[] => [
  ...(/^\d+$/.test(id) ? [BigInt(id)] : []),
  ...(/^[\da-f]+$/i.test(id) ? [BigInt(`0x${id}`)] : []),
];

const plainly = (id: string) => id.replace(/^0+/, '').toLowerCase();

/**
 * The part that a receipt is about. Gateways may name a part in hex when they take it and in
 * decimal on its receipt, or the reverse, so the other base is tried when no id reads the same.
 */
export function findPartId(partIds: readonly string[], receiptId: string): string | undefined {
  const readings = readingsOf(receiptId);
  return (
    partIds.find((id) => plainly(id) === plainly(receiptId)) ??
    partIds.find((id) => readingsOf(id).some((reading) => readings.includes(reading)))
  );
}
