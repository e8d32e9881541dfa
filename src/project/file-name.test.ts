import { createFileName } from './file-name';

test.each([
  ['a plain title', 'Kitchen deck', 'Kitchen deck.pdf'],
  ['markup and separators', `<b>Bob's & "Co" / Été</b>`, "b Bob's & Co Été b.pdf"],
  ['a typographic apostrophe', 'Bob’s deck', "Bob's deck.pdf"],
  ['a relative path', '../../deck', 'deck.pdf'],
  ['URI delimiters', 'Lot #4? 100%', 'Lot 4 100.pdf'],
  ['control characters', 'a\nb\u0000c', 'a b c.pdf'],
  ['a non-Latin title', '庭のデッキ', '庭のデッキ.pdf'],
  ['a title without letters', '🔨 ...', 'Deck.pdf'],
])('createFileName converts %s', (_, title, expected) => {
  expect(createFileName(title, 'pdf')).toBe(expected);
});

test('createFileName limits the name to 255 bytes', () => {
  expect(Buffer.byteLength(createFileName('庭'.repeat(200), 'pdf'))).toBe(244);
});
