import { GLOSSARY_TERMS } from '.';

test('no two terms share an id', () => {
  expect(new Set(GLOSSARY_TERMS.map(({ id }) => id)).size).toBe(GLOSSARY_TERMS.length);
});

test('every drawing marks its term', () => {
  const unmarkedTerms = GLOSSARY_TERMS.filter(
    ({ drawing }) => (drawing.markedLines ?? drawing.markedSolids) === undefined,
  );
  expect(unmarkedTerms).toEqual([]);
});

test('every path holds only commands and finite numbers', () => {
  const paths = GLOSSARY_TERMS.flatMap(({ drawing }) => Object.values(drawing).map(String));
  expect(paths.filter((path) => !/^M[MLHVCAaZ\d .-]+$/.test(path))).toEqual([]);
});
