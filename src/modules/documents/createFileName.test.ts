import { createFileName } from './createFileName';

test.each([
  ['Garage', 'Garage cut sheet.pdf'],
  ['../../Documents/6/12: "hip"?', 'Documents 6 12 hip cut sheet.pdf'],
  ['Lot #4\n50%', 'Lot 4 50 cut sheet.pdf'],
  ['Müller 🏠', 'Müller 🏠 cut sheet.pdf'],
  ['Smith [rev 2]', 'Smith rev 2 cut sheet.pdf'],
  ['...', 'cut sheet.pdf'],
])('names the file for %j', (name, expectedFileName) => {
  expect(createFileName(name, 'cut sheet')).toBe(expectedFileName);
});

test('keeps the longest name within 255 bytes', () => {
  expect(Buffer.byteLength(createFileName('🏠'.repeat(60), 'cut sheet'))).toBeLessThanOrEqual(255);
});
