import { expect } from '@playwright/test';

import { anonymousApi } from './api';

type Mail = { to: string; subject: string; text: string; html: string };

/** Returns the mails sent to `email` so far, oldest first. */
function listMails(email: string): Promise<Mail[]> {
  return anonymousApi.list<Mail>(`/dev/mailbox?to=${encodeURIComponent(email)}`);
}

/** Waits for a mail to `email` whose text matches `pattern`, and returns the newest one. */
export async function waitForMail(email: string, pattern: RegExp): Promise<Mail> {
  let mail: Mail | undefined;
  await expect
    .poll(
      async () => {
        mail = (await listMails(email)).findLast(({ text }) => pattern.test(text));
        return mail;
      },
      { message: `a mail to ${email} that matches ${pattern}`, intervals: [100] },
    )
    .toBeDefined();
  return mail!;
}

/** Waits for an invite or reset mail to `email`, and returns the code in its link. */
export async function waitForCode(
  email: string,
  link: 'accept-invite' | 'reset-password' = 'accept-invite',
): Promise<string> {
  const pattern = new RegExp(`sitehour://${link}\\?\\S*code=([\\w-]+)`);
  const { text } = await waitForMail(email, pattern);
  return pattern.exec(text)![1]!;
}
