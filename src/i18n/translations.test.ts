import {
  cooperationModelValues,
  errorCodeValues,
  industryValues,
  profileKindValues,
  stageValues,
} from '../api/generated/schema';
import * as de from './de';
import * as en from './en';

function flattenTexts(node, path = []) {
  if (typeof node === 'string') {
    return [[path.join('.'), node]];
  }
  return Object.entries(node).flatMap(([key, child]) => flattenTexts(child, [...path, key]));
}

function listPlaceholdersByKey(translation) {
  return Object.fromEntries(
    flattenTexts(translation).map(([key, text]) => [key, (text.match(/{{\w+/g) ?? []).sort()]),
  );
}

test('German has the keys of English', () => {
  const listKeys = translation => Object.keys(listPlaceholdersByKey(translation)).sort();
  expect(listKeys(de)).toEqual(listKeys(en));
});

test('German texts use the placeholders of their English texts', () => {
  expect(listPlaceholdersByKey(de)).toEqual(listPlaceholdersByKey(en));
});

test.each([
  ['industry', en.enums.industry, industryValues],
  ['stage', en.enums.stage, stageValues],
  ['kind', en.enums.kind, profileKindValues],
  ['cooperation model', en.enums.cooperationModel, cooperationModelValues],
  ['error code', en.errors, errorCodeValues],
])('every %s of the API has a text', (_, texts, values) => {
  expect(Object.keys(texts)).toEqual(expect.arrayContaining(values));
});
