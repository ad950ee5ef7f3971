import { chooseAll, toggleCollection, toggleTopic } from './filters';

test('a topic combines with Saved', () => {
  expect(toggleTopic({ collection: 'saved' }, 'geometry')).toEqual({
    collection: 'saved',
    topic: 'geometry',
  });
});

test('choosing the current topic again clears it', () => {
  expect(toggleTopic({ collection: 'all', topic: 'geometry' }, 'geometry').topic).toBeUndefined();
});

test('choosing a topic leaves the glossary', () => {
  expect(toggleTopic({ collection: 'glossary' }, 'geometry').collection).toBe('all');
});

test('choosing the glossary clears the topic', () => {
  expect(toggleCollection({ collection: 'all', topic: 'geometry' }, 'glossary')).toEqual({
    collection: 'glossary',
  });
});

test('All keeps the calculator', () => {
  expect(chooseAll({ collection: 'saved', topic: 'geometry', calculatorId: 'octagon' })).toEqual({
    collection: 'all',
    calculatorId: 'octagon',
  });
});
