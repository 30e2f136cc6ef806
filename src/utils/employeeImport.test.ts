import { buildColumnsParameter } from './employeeImport';

test.each([
  [['email', 'phone'], 'email', '0:ignored,1:email'],
  [['fullName', 'ignored'], 'lastName', '0:firstName,1:lastName'],
  [['lastName', 'ignored'], 'fullName', '0:ignored,1:fullName'],
])('with columns %j, choosing %s for the second gives %s', (fields, field, expected) => {
  const columns = fields.map((name, index) => ({ index, header: '', example: '', field: name }));

  expect(buildColumnsParameter(columns, 1, field)).toBe(expected);
});
