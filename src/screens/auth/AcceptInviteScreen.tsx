import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeForm } from '@/components/auth/CodeForm';
import { Text } from '@/components/ui';
import { acceptInvite } from '@/lib/auth';

export function AcceptInviteScreen(): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <CodeForm
      purpose="invite"
      onSubmit={acceptInvite}
      renderFooter={() => (
        <Text variant="secondary" color="muted" className="text-center">
          {t('invite.help')}
        </Text>
      )}
    />
  );
}
