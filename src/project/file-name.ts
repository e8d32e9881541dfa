/** Everything outside this set is reserved by a file system or in a file URI, or is invisible. */
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}'&()_-]+/gu;
/** A UTF-16 code unit takes at most 3 bytes in UTF-8, and a file name at most 255. */
const MAX_STEM_LENGTH = 80;
const DEFAULT_STEM = 'Deck';

/** Returns a file name that is valid on every platform. `extension` has no leading dot. */
export function createFileName(title: string, extension: string): string {
  const stem = title
    .slice(0, MAX_STEM_LENGTH)
    .replaceAll('’', "'")
    .replace(UNSAFE_CHARACTERS, ' ')
    .trim();
  return `${stem || DEFAULT_STEM}.${extension}`;
}
