import {
  validateAmount,
  validateAmountOrder,
  validateEmail,
  validateMailCode,
  validateNewPassword,
  validateOptionalWebsite,
  validateText,
} from './validators';

describe('validateText', () => {
  test('counts an emoji as one character', () => {
    expect(validateText('🚀'.repeat(90), { maxLength: 90 })).toBeUndefined();
    expect(validateText('🚀'.repeat(91), { maxLength: 90 })).toBe('Use at most 90 characters.');
  });

  test('does not count surrounding spaces', () => {
    expect(validateText(' a ', { minLength: 2, maxLength: 60 })).toBe('Use at least 2 characters.');
  });

  test('rejects U+0000', () => {
    expect(validateText('a\u0000b', { maxLength: 60 })).toMatch(/invisible character/);
  });

  test('accepts line breaks', () => {
    expect(validateText('a\r\nb', { maxLength: 60 })).toBeUndefined();
  });
});

describe('validateEmail', () => {
  test.each(['Founder@Example.com ', 'first.last+tag@mail.example.co.uk'])('accepts %j', text => {
    expect(validateEmail(text)).toBeUndefined();
  });

  test.each(['founder', 'founder@example', 'founder@example,com', 'a b@example.com', 'a@b..de'])(
    'rejects %j',
    text => {
      expect(validateEmail(text)).toBe('Enter an address like name@company.com.');
    },
  );
});

describe('validateNewPassword', () => {
  test('requires 8 characters', () => {
    expect(validateNewPassword('1234567')).toBe('Use at least 8 characters.');
    expect(validateNewPassword('12345678')).toBeUndefined();
  });

  test.each([
    ['a', 72],
    ['ü', 36],
    ['€', 24],
    ['🚀', 18],
  ])('fits %s into 72 bytes %d times', (character, maxCount) => {
    expect(validateNewPassword(character.repeat(maxCount))).toBeUndefined();
    expect(validateNewPassword(character.repeat(maxCount + 1))).toMatch(/at most 72 bytes/);
  });
});

describe('validateOptionalWebsite', () => {
  test.each(['', 'example.com', ' HTTPS://www.example.com/a?b=c ', 'müller.de'])(
    'accepts %j',
    text => {
      expect(validateOptionalWebsite(text)).toBeUndefined();
    },
  );

  test.each(['example', 'ftp://example.com', 'me@example.com', 'my site.com', '10.0.0.1'])(
    'rejects %j',
    text => {
      expect(validateOptionalWebsite(text)).toBe('Enter a web address like company.com.');
    },
  );
});

test('validateMailCode ignores spaces and hyphens', () => {
  expect(validateMailCode(' 123-456 ')).toBeUndefined();
  expect(validateMailCode('123 45')).toMatch(/6-character code/);
});

test('validateAmount names the limit', () => {
  expect(validateAmount('2bn')).toBe("The amount can't be above €1,000,000,000.");
});

test('validateAmountOrder compares the parsed amounts', () => {
  expect(validateAmountOrder('500k', '500,000')).toBeUndefined();
  expect(validateAmountOrder('500k', '499,999')).toBe("The maximum can't be below the minimum.");
});
