import { getQuestionLength, normalizeQuestion, validateQuestion } from '@/lib/question';

test.each([
  ['  Who?  ', 4],
  ['😀', 1],
  ['👩‍👩‍👧', 5],
  ['誰ですか', 4],
])('%j has %i code points after trimming', (text, expectedLength) => {
  expect(getQuestionLength(text)).toBe(expectedLength);
});

test('80 emoji are within the limit', () => {
  expect(validateQuestion('😀'.repeat(80))).toBeNull();
});

test('a pasted line break becomes a space', () => {
  expect(normalizeQuestion('Who\nis this?\n')).toBe('Who is this?');
});

test('markup stays as typed', () => {
  expect(normalizeQuestion("100% <b>{it's}\\</b>")).toBe("100% <b>{it's}\\</b>");
});
