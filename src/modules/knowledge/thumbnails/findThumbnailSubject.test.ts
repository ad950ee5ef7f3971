import { ENTRIES } from '../entries/catalog';
import { findThumbnailSubject } from './findThumbnailSubject';
import { THUMBNAIL_PATHS } from './thumbnailPaths';

const SUBJECTS = ENTRIES.map(findThumbnailSubject);

test.each([
  ['How big to cut a birdsmouth', 'birdsmouth'],
  ['Backing or dropping an octagon hip', 'octagon'],
  ['The scales stamped on a steel square', 'steelSquare'],
  ['Eyebrow dormer with hockey-stick rafters', 'eyebrow'],
  ['King post truss with a cambered tie beam', 'truss'],
])('pictures "%s" as %s', (title, expectedSubject) => {
  expect(SUBJECTS[ENTRIES.findIndex((entry) => entry.title === title)]).toBe(expectedSubject);
});

test('uses every thumbnail', () => {
  expect(new Set(SUBJECTS)).toEqual(new Set(Object.keys(THUMBNAIL_PATHS)));
});

test('gives no thumbnail to more than a tenth of the entries', () => {
  const counts = Object.keys(THUMBNAIL_PATHS).map(
    (subject) => SUBJECTS.filter((other) => other === subject).length,
  );
  expect(Math.max(...counts)).toBeLessThan(ENTRIES.length / 10);
});
