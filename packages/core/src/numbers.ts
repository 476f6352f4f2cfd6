const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED =
  /^([1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const EASTERN_DIGIT = /[٠-٩۰-۹]/g;

/**
 * Reads an unsigned number as people type it, or returns null. A comma or a
 * point marks decimals in any locale; only where it could also group thousands
 * (`1,200`) does the device's `decimalMark` decide.
 */
export function parseDecimal(typed: string, decimalMark: string) {
  const text = typed
    .normalize('NFKC')
    .replace(EASTERN_DIGIT, digit => String(digit.charCodeAt(0) % 16))
    .replace('٫', decimalMark === ',' ? ',' : '.')
    .trim();
  if (!/\d/.test(text)) return null;

  const plain = PLAIN.exec(text);
  const grouped = GROUPED.exec(text);
  if (grouped && !(plain && grouped[2] === (decimalMark === ',' ? ',' : '.'))) {
    return Number(`${grouped[1]?.replace(/\D/g, '')}.${grouped[3] ?? ''}`);
  }
  return plain ? Number(`0${plain[1]}.${plain[2] ?? ''}`) : null;
}
