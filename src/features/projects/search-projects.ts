/** Letters and punctuation that Unicode decomposition does not reduce to ASCII. */
const CHARACTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~]/g, (character) => CHARACTER_FOLDS[character] ?? character);
}

/** Returns the projects whose name contains every word of `query`, ignoring case and accents. */
export function searchProjects<Item extends { name: string }>(
  projects: Item[],
  query: string,
): Item[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return projects;
  return projects.filter((project) => {
    const name = foldText(project.name);
    return words.every((word) => name.includes(word));
  });
}
