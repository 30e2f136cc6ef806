import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, ListRow, ProgressBar, Text } from '@/components/ui';
import { usePermission } from '@/hooks/useMe';
import type { Schema } from '@/lib/api';
import { useAppNavigation, type AppNavigation } from '@/navigation/hooks';
import {
  findOpenPrerequisite,
  FIRST_STEPS,
  listOpenFirstSteps,
  type FirstStep,
} from '@/utils/firstSteps';

import { FirstStepsDoneBanner } from './FirstStepsDoneBanner';

const MANAGER_STEPS: FirstStep[] = ['project', 'assignment'];

const OPENERS_BY_STEP: Record<FirstStep, (navigation: AppNavigation) => void> = {
  workPeriod: (navigation) => navigation.navigate('WorkPeriodEditor'),
  client: (navigation) => navigation.navigate('ClientCompanyEditor'),
  people: (navigation) => navigation.navigate('EmployeeEditor'),
  project: (navigation) => navigation.navigate('ProjectEditor'),
  assignment: (navigation) => navigation.navigate('AssignmentEditor'),
};

function StepNumber({ step, isNext }: { step: FirstStep; isNext: boolean }): ReactElement {
  return (
    <View
      aria-hidden
      className={`h-8 w-8 items-center justify-center rounded-full ${isNext ? 'bg-primary' : 'bg-neutral-fill'}`}
    >
      <Text variant="cell" color={isNext ? 'on-primary' : 'neutral'} maxFontSizeMultiplier={1.3}>
        {FIRST_STEPS.indexOf(step) + 1}
      </Text>
    </View>
  );
}

/** Guides a new firm up to its first assignment, confirms the end once, and then shows nothing. */
export function FirstStepsCard({
  summary,
}: {
  summary: Schema<'AdminSummary'>;
}): ReactElement | null {
  const { t } = useTranslation('organization');
  const navigation = useAppNavigation();
  const isManager = usePermission('manage_projects');
  const openSteps = listOpenFirstSteps(summary);
  const [hadOpenSteps] = useState(openSteps.length > 0);
  if (openSteps.length === 0) {
    return hadOpenSteps ? <FirstStepsDoneBanner hasHolidays={summary.holidayCount > 0} /> : null;
  }

  const doneCount = FIRST_STEPS.length - openSteps.length;
  const progress = t('firstSteps.progress', { done: doneCount, total: FIRST_STEPS.length });

  function renderStep(step: FirstStep): ReactElement {
    const title = t(`firstSteps.${step}.title`);
    if (!openSteps.includes(step)) {
      const doneMark = (
        <View className="h-8 w-8 items-center justify-center rounded-full bg-success-fill">
          <Icon icon={Tick02Icon} size={18} color="success" label={t('firstSteps.done')} />
        </View>
      );
      return <ListRow key={step} title={title} titleColor="muted" left={doneMark} />;
    }
    const isAllowed = isManager || !MANAGER_STEPS.includes(step);
    const prerequisite = findOpenPrerequisite(step, openSteps);
    const hint = prerequisite
      ? t('firstSteps.afterStep', { number: FIRST_STEPS.indexOf(prerequisite) + 1 })
      : t(`firstSteps.${step}.message`);
    return (
      <ListRow
        key={step}
        title={title}
        subtitle={isAllowed ? hint : t('firstSteps.needsManager')}
        left={<StepNumber step={step} isNext={step === openSteps[0]} />}
        onPress={isAllowed && !prerequisite ? () => OPENERS_BY_STEP[step](navigation) : undefined}
      />
    );
  }

  return (
    <Card className="pb-1.5">
      <Text role="heading" variant="section">
        {t('firstSteps.title')}
      </Text>
      <Text variant="secondary">{t('firstSteps.message')}</Text>
      <View className="my-2.5 flex-row items-center gap-3">
        <ProgressBar
          label={progress}
          percent={(doneCount / FIRST_STEPS.length) * 100}
          className="flex-1"
        />
        <Text variant="smallLabel" color="brand">
          {progress}
        </Text>
      </View>
      {FIRST_STEPS.map(renderStep)}
    </Card>
  );
}
