const MAY_HOLD_ADDRESS = /\.[a-z]{2}|:\/\//i;
const FULL_ADDRESS = /^[([{]?(?:https?:\/\/|www\.[^.]+\.)\w/i;
/** Songs are called "Mama.gr" too, so this counts only when set apart or when it is a station's. */
const BARE_ADDRESS = /^[([]?(?:[a-z\d-]+\.)+(?:gr|cy|com|net|org|eu|fm|info)(?:\/\S*)?[)\]]?$/i;
const OF_A_STATION = /radio|fm|\d{3}/i;
const GLUED_ADDRESS = /([^\s\-*|~_])(?:[-*|~_]+(?=www\.|https?:)|(?=[([]www\.))/gi;
const DIVIDER = /^(?!-$)[-–—*|~/•·@:=>#]+$/;
/** "Listen at" would be left hanging. */
const LEADS_TO_ADDRESS = /^(?:at|on|to|from|visit|στ[οη]ν?|απ[οό]|sto)$/i;

/** An address goes with the divider that set it apart. Alone it stays, as all that was said. */
export function withoutWebAddresses(text: string): string {
  if (!MAY_HOLD_ADDRESS.test(text)) return text;
  const words = text.replace(GLUED_ADDRESS, '$1 ').split(' ');
  const separators = words.filter((word) => word === '-').length;
  const isEdge = (word?: string): boolean =>
    word === undefined || DIVIDER.test(word) || (word === '-' && separators > 1);

  const isNoise = words.map((word, at) => {
    const [before, after] = [words[at - 1], words[at + 1]];
    if (separators === 0 && LEADS_TO_ADDRESS.test(before ?? '')) return false;
    if (FULL_ADDRESS.test(word)) return true;
    if (!BARE_ADDRESS.test(word)) return false;
    const endsName = before !== '-' && OF_A_STATION.test(word);
    return /^[([].*[)\]]$/.test(word) || (isEdge(after) && (isEdge(before) || endsName));
  });
  const kept = words.filter(
    (word, at) => !isNoise[at] && !((isNoise[at - 1] || isNoise[at + 1]) && DIVIDER.test(word)),
  );
  return kept.length > 0 ? kept.join(' ') : text;
}
