import FileImportIcon from '@hugeicons/core-free-icons/FileImportIcon';
import Share08Icon from '@hugeicons/core-free-icons/Share08Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconTile, ListRow, RowGroup, SectionHeader, Spinner, Text } from '@/components/ui';
import { useShareImportTemplate } from '@/hooks/people/useEmployeeImport';
import type { Schema } from '@/lib/api';

function TemplateRow({ format }: { format: Schema<'EmployeeImportFormat'> }): ReactElement {
  const { t } = useTranslation('people');
  const { shareTemplate, isPending } = useShareImportTemplate(format);
  return (
    <ListRow
      title={t(`import.template.${format}`)}
      icon={Share08Icon}
      tone="success"
      right={isPending && <Spinner />}
      hasChevron={!isPending}
      disabled={isPending}
      onPress={shareTemplate}
    />
  );
}

/** What a file needs, and the templates. Its parts are siblings in a `ScreenContent`. */
export function ImportIntro(): ReactElement {
  const { t } = useTranslation('people');
  return (
    <>
      <Card className="items-center gap-2 py-6">
        <IconTile icon={FileImportIcon} tone="brand" />
        <Text variant="section" className="text-center">
          {t('import.introTitle')}
        </Text>
        <Text variant="secondary" className="text-center">
          {t('import.introMessage')}
        </Text>
      </Card>
      <SectionHeader title={t('import.columns')} />
      <RowGroup>
        <ListRow title={t('import.required')} subtitle={t('import.requiredColumns')} />
        <ListRow title={t('import.optional')} subtitle={t('import.optionalColumns')} />
      </RowGroup>
      <SectionHeader title={t('import.template.title')} />
      <RowGroup>
        <TemplateRow format="xlsx" />
        <TemplateRow format="csv" />
      </RowGroup>
    </>
  );
}
