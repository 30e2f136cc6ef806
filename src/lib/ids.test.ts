import { createId } from './ids';

beforeEach(() => jest.useFakeTimers({ now: new Date('2022-02-22T19:22:22Z') }));
afterEach(() => jest.useRealTimers());

test('an id is a version 7 UUID that starts with the time', () => {
  expect(createId()).toMatch(/^017f22e2-79b0-7[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/);
});

test('ids of the same millisecond differ', () => {
  expect(createId()).not.toBe(createId());
});
