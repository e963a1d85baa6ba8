import { decodeUtf8 } from '../../src/formats/decodeUtf8';

test('UTF-8 is decoded without its BOM', () => {
  expect(decodeUtf8(Buffer.from('\uFEFFÉcru 🧵'))).toBe('Écru 🧵');
});

test.each(['latin1', 'utf16le'])('%s is refused with advice', (encoding) => {
  expect(() => decodeUtf8(Buffer.from('Écru', encoding))).toThrow('“CSV UTF-8” in Excel');
});
