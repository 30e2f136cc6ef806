import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { api, type ResponseOf } from '@/lib/api';

export type ReminderOutcome = ResponseOf<'post', '/reminders'>;

/** Takes the start of the week whose missing reports to remind. */
export function useRemindMissing(): UseMutationResult<ReminderOutcome, Error, string> {
  return useMutation({
    mutationFn: (weekStart) => api.post('/reminders', { body: { weekStart } }),
  });
}
