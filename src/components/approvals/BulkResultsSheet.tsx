import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Banner, Button, Card, List, Sheet, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { Schema } from '@/lib/api';
import { getCodeMessage } from '@/lib/errors';

import { PersonRow } from './PersonRow';

type Result = Schema<'BulkApprovalResult'>;
type Props = { visible: boolean; results: Result[]; onClose(): void };

function ResultCard({ result }: { result: Result }): ReactElement {
  const { t } = useTranslation('approvals');
  const { formatWeek } = useFormat();
  const tone = result.status === 'approved' ? 'success' : 'warning';
  return (
    <Card className="gap-2.5">
      <PersonRow
        name={result.employeeName ?? t('bulk.unknownEmployee')}
        subtitle={result.weekStart ? formatWeek(result.weekStart, 'short') : ''}
        right={
          <View>
            <Badge tone={tone} label={t(`bulk.statuses.${result.status}`)} />
          </View>
        }
      />
      {result.code && (
        <Text variant="secondary" color="warning">
          {result.code === 'not_found'
            ? t('bulk.noLongerYours')
            : getCodeMessage(result.code, 'approvals')}
        </Text>
      )}
    </Card>
  );
}

/** Each report's result after a bulk approval, the skipped ones first. */
export function BulkResultsSheet({ visible, results, onClose }: Props): ReactElement {
  const { t } = useTranslation(['approvals', 'common']);
  const skipped = results.filter(({ status }) => status === 'skipped');
  const approved = results.filter(({ status }) => status === 'approved');
  return (
    <Sheet
      visible={visible}
      title={t('bulk.resultsTitle', { approvedCount: approved.length, total: results.length })}
      layout="fill"
      onClose={onClose}
      footer={<Button label={t('common:actions.done')} onPress={onClose} />}
    >
      <List
        items={[...skipped, ...approved]}
        getKey={(result) => result.id}
        renderItem={(result) => <ResultCard result={result} />}
        header={<Banner tone="warning" message={t('bulk.skipped', { count: skipped.length })} />}
      />
    </Sheet>
  );
}
