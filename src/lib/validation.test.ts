import { object } from 'yup';

import { normalizeDecimal } from '@/utils/decimal';

import { decimalText, endDate, password, requiredText } from './validation';

test.each([
  [' 90,50 ', '90.50'],
  ['090.5', '90.5'],
  [',5', '0.5'],
  ['1,200.50', null],
  ['1e3', null],
  ['.', null],
])('the text "%s" is the decimal %s', (text, expectedDecimal) => {
  expect(normalizeDecimal(text)).toBe(expectedDecimal);
});

test('1,200 is refused and not read as 1.2', () => {
  expect(() => decimalText().validateSync('1,200')).toThrow('without thousands separators');
});

test('an emoji counts as one character', () => {
  expect(requiredText({ max: 3 }).isValidSync('🔧🔧🔧')).toBe(true);
  expect(requiredText({ min: 3 }).isValidSync('🔧🔧')).toBe(false);
});

test('white space alone is not text', () => {
  expect(requiredText().isValidSync('  ')).toBe(false);
});

test('a password is limited in bytes', () => {
  expect(password().isValidSync('é'.repeat(36))).toBe(true);
  expect(password().isValidSync('é'.repeat(37))).toBe(false);
});

test('an end date may equal the start date but not precede it', () => {
  const schema = object({ endDate: endDate() });
  expect(schema.isValidSync({ startDate: '2027-01-14', endDate: '2027-01-14' })).toBe(true);
  expect(schema.isValidSync({ startDate: '2027-01-14', endDate: '2027-01-13' })).toBe(false);
});
