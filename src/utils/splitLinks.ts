export type TextPart = { text: string; isLink: boolean };

const URL_CANDIDATE = /\bhttps?:\/\/[^\s<>"]+/gi;
const HAS_HOST = /^https?:\/\/[^/?#]/i;
const SENTENCE_PUNCTUATION = ".,;:!?'’“”»…";

function countOccurrences(text: string, character: string): number {
  return text.split(character).length - 1;
}

/** Removes the punctuation of the surrounding sentence, and keeps brackets that the URL opened. */
function trimUrl(candidate: string): string {
  let unmatchedCount = countOccurrences(candidate, ')') - countOccurrences(candidate, '(');
  let end = candidate.length;
  for (;;) {
    const character = candidate.charAt(end - 1);
    if (character === ')' && unmatchedCount > 0) {
      unmatchedCount -= 1;
    } else if (!SENTENCE_PUNCTUATION.includes(character)) {
      return candidate.slice(0, end);
    }
    end -= 1;
  }
}

/** Splits `text` into http(s) links and the text between them. Other schemes stay text. */
export function splitLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let position = 0;
  for (const { 0: candidate, index } of text.matchAll(URL_CANDIDATE)) {
    const url = trimUrl(candidate);
    if (HAS_HOST.test(url)) {
      parts.push({ text: text.slice(position, index), isLink: false }, { text: url, isLink: true });
      position = index + url.length;
    }
  }
  parts.push({ text: text.slice(position), isLink: false });
  return parts.filter(part => part.text !== '');
}
