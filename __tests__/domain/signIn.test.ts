import { editLoginCode, emailFormSchema } from '@domain/signIn';

describe('emailFormSchema', () => {
  it('ignores letter case and surrounding spaces', () => {
    expect(emailFormSchema.parse({ email: ' Player@Example.com ' })).toEqual({
      email: 'player@example.com',
    });
  });

  it.each([
    '',
    'player',
    'player@example',
    'a b@example.com',
    'a@b@example.com',
    `${'a'.repeat(250)}@example.com`,
  ])('refuses malformed address %#', email => {
    expect(emailFormSchema.safeParse({ email }).success).toBe(false);
  });
});

describe('editLoginCode', () => {
  it.each([
    ['adds a typed digit', '48', '481', '481'],
    ['removes a deleted digit', '481907', '48190', '48190'],
    ['accepts a code pasted with a space', '', '481 907', '481907'],
    [
      'finds the code in a pasted sentence',
      '',
      '481907 is your code',
      '481907',
    ],
    ['replaces a partial code with a pasted one', '12', '12481907', '481907'],
    ['starts again after a complete code', '123456', '1234564', '4'],
  ])('%s', (_title, previousCode, text, expected) => {
    expect(editLoginCode(previousCode, text)).toBe(expected);
  });
});
