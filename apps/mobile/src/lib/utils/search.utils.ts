/** Text without its case and accents. */
export const fold = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** A test for names that hold every typed word, whatever the case and accents. */
export function matcherFor(query: string) {
  const words = fold(query).split(/\s+/).filter(Boolean);
  return (name: string) => {
    const folded = words.length ? fold(name) : '';
    return words.every(word => folded.includes(word));
  };
}
