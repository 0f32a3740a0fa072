import { splitLinks } from './splitLinks';

test.each([
  ['See https://example.com/deck.', ['https://example.com/deck']],
  ['(http://example.com/a?b=1#c)', ['http://example.com/a?b=1#c']],
  ['https://example.com/wiki/Seed_(finance), yes', ['https://example.com/wiki/Seed_(finance)']],
  ['Https://a.example and https://b.example!', ['Https://a.example', 'https://b.example']],
  ['https://... or https://', []],
  ['tel:123 ftp://example.com example.com', []],
])('%s has the links %j and loses no text', (text, expectedLinks) => {
  const parts = splitLinks(text);

  expect(parts.filter(part => part.isLink).map(part => part.text)).toEqual(expectedLinks);
  expect(parts.map(part => part.text).join('')).toBe(text);
});
