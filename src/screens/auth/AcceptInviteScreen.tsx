import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeForm } from '@/components/auth/CodeForm';
import { Text } from '@/components/ui';
import { useAuthActions } from '@/hooks/auth/useAuthActions';

export function AcceptInviteScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { acceptInvite } = useAuthActions();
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
