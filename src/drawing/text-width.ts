/** The characters of a font that share an advance width. */
export type CharacterGroup = [characters: string, widthEm: number];

/** Returns a function that gives the width of a text in em. `defaultWidthEm` covers the rest. */
export function createTextMeasurer(
  groups: readonly CharacterGroup[],
  defaultWidthEm: number,
): (text: string) => number {
  const widthsEm = new Map<string, number>();
  for (const [characters, widthEm] of groups) {
    for (const character of characters) widthsEm.set(character, widthEm);
  }
  return (text) => {
    let widthEm = 0;
    for (let index = 0; index < text.length; index++) {
      widthEm += widthsEm.get(text[index]) ?? defaultWidthEm;
    }
    return widthEm;
  };
}
