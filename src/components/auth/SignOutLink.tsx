import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common';
import { TextLink } from '@/components/ui';
import { signOut } from '@/lib/session';

/** For an account without a profile, which has no queue to warn about. */
export function SignOutLink(): ReactElement {
  const { t } = useTranslation();
  return <TextLink label={t('actions.signOut')} onPress={() => signOut().catch(showErrorToast)} />;
}
