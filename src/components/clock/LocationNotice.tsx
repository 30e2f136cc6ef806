import Location01Icon from '@hugeicons/core-free-icons/Location01Icon';
import LocationOffline01Icon from '@hugeicons/core-free-icons/LocationOffline01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, useConfirm } from '@/components/ui';
import { useServices } from '@/context/services';
import { useLocationAccess } from '@/hooks/clock/useLocationAccess';

/** Says why events have no location, and explains the permission before the system asks for it. */
export function LocationNotice({
  hasPositionFailed,
}: {
  hasPositionFailed: boolean;
}): ReactElement | null {
  const { t } = useTranslation('clock');
  const { location } = useServices();
  const { access, requestPermission } = useLocationAccess();
  const confirm = useConfirm();

  async function explainAndRequest(): Promise<void> {
    const isConfirmed = await confirm({
      icon: Location01Icon,
      title: t('location.explanation.title'),
      message: t('location.explanation.message'),
      confirmLabel: t('location.explanation.confirm'),
      cancelLabel: t('location.explanation.cancel'),
    });
    if (isConfirmed) await requestPermission();
  }

  if (!access || (access === 'granted' && !hasPositionFailed)) return null;
  const ask = { label: t('location.turnOn'), onPress: explainAndRequest };
  const openSettings = { label: t('location.settings'), onPress: () => location.openSettings() };
  const content = {
    undetermined: { message: t('location.ask'), action: ask, icon: Location01Icon },
    denied: { message: t('location.denied'), action: ask },
    blocked: { message: t('location.denied'), action: openSettings },
    disabled: { message: t('location.disabled'), action: openSettings },
    approximate: { message: t('location.approximate'), action: openSettings },
    granted: { message: t('location.slow') },
  }[access];
  const tone = access === 'undetermined' ? 'brand' : 'neutral';
  return <Banner tone={tone} icon={LocationOffline01Icon} {...content} />;
}
