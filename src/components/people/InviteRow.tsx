import Mail01Icon from '@hugeicons/core-free-icons/Mail01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showErrorToast } from '@/components/common';
import { Badge, showToast, TextLink } from '@/components/ui';
import { useResendInvite, type Employee } from '@/hooks/people/useEmployees';

const TONES_BY_STATUS = { sent: 'warning', expired: 'danger', mail_failed: 'danger' } as const;

/** The status of an invite that is not accepted yet, with Resend. */
export function InviteRow({ employee }: { employee: Employee }): ReactElement | null {
  const { t } = useTranslation('people');
  const { mutateAsync, isPending, variables: pendingId } = useResendInvite();
  const { id, fullName, email, active, inviteStatus } = employee;
  if (!active || !inviteStatus || inviteStatus === 'accepted') return null;

  function resendInvite(): void {
    mutateAsync(id).then(
      () => showToast({ message: t('invite.sentTo', { email }) }),
      showErrorToast,
    );
  }

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <View>
        <Badge label={t(`invite.${inviteStatus}`)} tone={TONES_BY_STATUS[inviteStatus]} />
      </View>
      <TextLink
        label={t('invite.resend')}
        accessibilityLabel={t('invite.resendTo', { name: fullName })}
        icon={Mail01Icon}
        variant="smallLabel"
        disabled={isPending && pendingId === id}
        onPress={resendInvite}
      />
    </View>
  );
}
