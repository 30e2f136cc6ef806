import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Pressable, View } from 'react-native';

import { Badge, Card, Divider, Icon, showToast, TextLink } from '@/components/ui';
import type { Employee } from '@/hooks/people/useEmployees';

import { EmployeeHeading } from './EmployeeHeading';
import { InviteRow } from './InviteRow';
import { RoleBadges } from './RoleBadges';

function ContactLink({ label, url }: { label: string; url: string }): ReactElement {
  const { t } = useTranslation('people');
  const showFailure = (): void => showToast({ message: t('list.noApp'), tone: 'danger' });
  return (
    <TextLink
      label={label}
      color="info"
      variant="secondary"
      className="max-w-full"
      onPress={() => void Linking.openURL(url).catch(showFailure)}
    />
  );
}

type Props = { employee: Employee; onPress(): void };

export function EmployeeCard({ employee, onPress }: Props): ReactElement {
  const { t } = useTranslation('people');
  const { email = '', phone, active, inviteStatus } = employee;
  return (
    <Card className="pb-0.5">
      <Pressable role="button" onPress={() => onPress()} className="pb-3 active:opacity-60">
        <EmployeeHeading employee={employee}>
          {active ? <RoleBadges roles={employee.roles} /> : <Badge label={t('list.inactiveOne')} />}
          {active && inviteStatus === 'accepted' && (
            <Icon
              icon={CheckmarkCircle02Icon}
              size={18}
              color="success"
              label={t('invite.accepted')}
            />
          )}
        </EmployeeHeading>
      </Pressable>
      <Divider />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <ContactLink label={email} url={`mailto:${email.replace(/[^@]+/g, encodeURIComponent)}`} />
        {phone ? <ContactLink label={phone} url={`tel:${phone.replace(/[^\d+]/g, '')}`} /> : null}
      </View>
      <InviteRow employee={employee} />
    </Card>
  );
}
