import cases from '../../../server/internal/timesheet/testdata/entry_cases.json';
import { entrySchema } from './useEntryForm';

test.each(cases.descriptions)('a description of $name is judged as on the server', (sample) => {
  const description = sample.text.repeat(sample.repeat);

  expect(entrySchema.fields.description.isValidSync(description)).toBe(sample.error === null);
});
