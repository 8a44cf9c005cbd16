import { createFaqItem } from '@/constants/help/helpItem';
import { searchHelpItems } from '../helpSearch';

const ITEMS = [
  createFaqItem('fault', 'Is it anyone’s fault?', ['Bedwetting will pass. An alarm can help.']),
  createFaqItem('pull-ups', 'Are pull-ups all right?', ['Yes, on trips.']),
  createFaqItem('alarm', 'How does an alarm work?', ['It wakes you.']),
];

const searchIds = (query) => searchHelpItems(ITEMS, query).map(({ id }) => id);

it.each([
  ['letter case', 'FAULT', ['fault']],
  ['surrounding and repeated spaces', '  on   trips ', ['pull-ups']],
  ['a space inside a word', 'bed wetting', ['fault']],
  ['an omitted hyphen', 'pullups', ['pull-ups']],
  ['accents', 'fáult', ['fault']],
  ['a straight apostrophe', "anyone's", ['fault']],
  ['a curly apostrophe', 'anyone’s', ['fault']],
  ['word order', 'trips pull', ['pull-ups']],
])('ignores %s', (_, query, expectedIds) => {
  expect(searchIds(query)).toEqual(expectedIds);
});

it('lists title matches before body matches', () => {
  expect(searchIds('alarm')).toEqual(['alarm', 'fault']);
});

it('requires every word of the query', () => {
  expect(searchIds('alarm trips')).toEqual([]);
});

it('does not match inside a word', () => {
  expect(searchIds('ill')).toEqual([]);
});

it('finds nothing for a query of punctuation', () => {
  expect(searchIds('.*(')).toEqual([]);
});
