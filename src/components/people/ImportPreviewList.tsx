import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Chips, List, SectionHeader } from '@/components/ui';
import type { EmployeeImport, ImportPreview } from '@/hooks/people/useEmployeeImport';
import { countActions, findAmbiguousDate, type ImportAction } from '@/utils/employeeImport';

import { DateOrderQuestion } from './DateOrderQuestion';
import { ImportColumns } from './ImportColumns';
import { ImportRowCard } from './ImportRowCard';

const ACTIONS: ImportAction[] = ['error', 'create', 'update', 'unchanged'];

type Props = Pick<EmployeeImport, 'applyAnswers' | 'pickFile'> & {
  preview: ImportPreview;
  isBusy: boolean;
};

export function ImportPreviewList({
  preview,
  isBusy,
  applyAnswers,
  pickFile,
}: Props): ReactElement {
  const { t } = useTranslation('people');
  const { rows, columns, source } = preview;
  const [chosenAction, setChosenAction] = useState<ImportAction>();
  const counts = countActions(rows);
  const presentActions = ACTIONS.filter((action) => counts[action] > 0);
  const shownAction =
    presentActions.find((action) => action === chosenAction) ?? presentActions[0] ?? 'error';
  const ambiguousDate = findAmbiguousDate(rows);
  const isColumnMissing = rows.some((row) =>
    row.errors.some(({ code }) => code === 'column_missing'),
  );

  const header = (
    <View className="gap-3">
      <SectionHeader
        title={source.file.name}
        action={isBusy ? undefined : { label: t('import.otherFile'), onPress: pickFile }}
      />
      {(ambiguousDate || source.dateOrder) && (
        <DateOrderQuestion
          ambiguousDate={ambiguousDate}
          value={source.dateOrder}
          disabled={isBusy}
          onChange={(dateOrder) => applyAnswers({ dateOrder })}
        />
      )}
      {isColumnMissing && <Banner tone="warning" message={t('import.columnMissing')} />}
      {counts.error > 0 && !isColumnMissing && !ambiguousDate && (
        <Banner tone="danger" message={t('import.hasErrors', { count: counts.error })} />
      )}
      {counts.unchanged === rows.length && <Banner tone="success" message={t('import.upToDate')} />}
      <ImportColumns
        columns={columns}
        isInitiallyExpanded={isColumnMissing}
        disabled={isBusy}
        onChange={(parameter) => applyAnswers({ columns: parameter })}
      />
      <Chips
        options={presentActions.map((action) => ({
          value: action,
          label: t(`import.actions.${action}`),
          count: counts[action],
        }))}
        value={shownAction}
        onChange={setChosenAction}
      />
    </View>
  );

  return (
    <List
      items={rows.filter((row) => row.action === shownAction)}
      getKey={(row) => String(row.line)}
      renderItem={(row) => <ImportRowCard row={row} />}
      header={header}
    />
  );
}
