import { ApiError, getErrorMessage, getFieldErrors } from '.';

function createRefusal(status, code, errors) {
  return new ApiError('refused', 'Refused', {
    status,
    problem: { code, errors, detail: 'Detail' },
  });
}

test.each([
  ["an area's code", createRefusal(401, 'invalid_credentials'), 'Wrong e-mail or password.'],
  ['any 403', createRefusal(403, 'unlisted_code'), 'Not allowed'],
  ['an unknown code', createRefusal(409, 'unlisted_code'), 'Something went wrong. Try again.'],
  ['a programming error', new TypeError('x is undefined'), 'Something went wrong. Try again.'],
])('%s has a sentence for the user', (_name, error, expectedMessage) => {
  expect(getErrorMessage(error)).toBe(expectedMessage);
});

test('field codes are translated, unknown ones too', () => {
  const error = createRefusal(422, 'validation_failed', [
    { field: 'name', code: 'too_long' },
    { field: 'phone', code: 'unlisted_code' },
  ]);
  expect(getFieldErrors(error)).toEqual({ name: 'This is too long.', phone: 'Check this value.' });
});
