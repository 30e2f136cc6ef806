import { impactAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Medium: 'medium' },
  impactAsync: jest.fn(async () => undefined),
}));

test('a tick is one medium impact', () => {
  haptics.tick();
  expect(impactAsync.mock.calls).toEqual([['medium']]);
});

test('the rejection of a phone without a vibration motor is handled', () => {
  const impact = Promise.reject(new Error('No vibrator'));
  const catchRejection = jest.spyOn(impact, 'catch');
  impactAsync.mockReturnValueOnce(impact);
  haptics.tick();
  expect(catchRejection).toHaveBeenCalled();
});
