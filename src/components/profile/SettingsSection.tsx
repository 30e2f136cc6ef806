import CloudUploadIcon from '@hugeicons/core-free-icons/CloudUploadIcon';
import Globe02Icon from '@hugeicons/core-free-icons/Globe02Icon';
import LockPasswordIcon from '@hugeicons/core-free-icons/LockPasswordIcon';
import Moon02Icon from '@hugeicons/core-free-icons/Moon02Icon';
import Notification01Icon from '@hugeicons/core-free-icons/Notification01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionHeader } from '@/components/ui';
import { useUnsyncedGroups } from '@/hooks/sync/useQueueItems';
import { getDeviceLanguage, LANGUAGE_NAMES, LANGUAGES, type Language } from '@/lib/i18n/languages';
import { useAppNavigation } from '@/navigation/hooks';
import { useSettingsStore } from '@/store/settings';

import { ChoiceRow } from './ChoiceRow';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function SettingsSection(): ReactElement {
  const { t } = useTranslation('profile');
  const navigation = useAppNavigation();
  const { language, appearance, setLanguage, setAppearance } = useSettingsStore();
  const { pending, refused } = useUnsyncedGroups();
  const unsyncedCount = pending.length + refused.length;

  return (
    <>
      <SectionHeader title={t('settings.title')} />
      <RowGroup>
        <ChoiceRow<Language | 'system'>
          title={t('settings.language')}
          icon={Globe02Icon}
          options={[
            {
              value: 'system',
              label: t('settings.appearances.system'),
              description: LANGUAGE_NAMES[getDeviceLanguage()],
            },
            ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
          value={language ?? 'system'}
          onChange={(value) => setLanguage(value === 'system' ? null : value)}
        />
        <ChoiceRow
          title={t('settings.appearance')}
          icon={Moon02Icon}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearances.${value}`),
          }))}
          value={appearance}
          onChange={setAppearance}
        />
        <ListRow
          title={t('settings.notifications')}
          icon={Notification01Icon}
          tone="info"
          onPress={() => navigation.navigate('NotificationPreferences')}
        />
        <ListRow
          title={t('settings.sync')}
          subtitle={
            unsyncedCount > 0
              ? t('settings.unsynced', { count: unsyncedCount })
              : t('settings.synced')
          }
          icon={CloudUploadIcon}
          tone={unsyncedCount > 0 ? 'warning' : 'success'}
          onPress={() => navigation.navigate('Sync')}
        />
        <ListRow
          title={t('password.title')}
          icon={LockPasswordIcon}
          tone="neutral"
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </RowGroup>
    </>
  );
}
