import { FormikProvider } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarFileField } from '@/components/organization/CalendarFileField';
import { HolidayCalendarField } from '@/components/organization/HolidayCalendarField';
import { HolidayProposalPlaceholder } from '@/components/organization/HolidayProposalPlaceholder';
import { ProposedHolidayCard } from '@/components/organization/ProposedHolidayCard';
import { WorkLocationField } from '@/components/organization/WorkLocationField';
import { YearStepper } from '@/components/organization/YearStepper';
import { Button, Footer, List, Screen, ScreenHeader, SectionHeader } from '@/components/ui';
import { useHolidayImport } from '@/hooks/organization/useHolidayImport';
import { useRouteParams } from '@/navigation/hooks';

export function HolidayImportScreen(): ReactElement {
  const { t } = useTranslation('organization');
  const params = useRouteParams<'HolidayImport'>();
  const [year, setYear] = useState(params.year);
  const { form, proposal, rows, selectedCount, hasNewRows, setSelected } = useHolidayImport(year);
  const isFile = params.source === 'file';
  const selectAllAction = {
    label: t(selectedCount > 0 ? 'import.selectNone' : 'import.selectAll'),
    onPress: () => setSelected(rows, selectedCount === 0),
  };

  return (
    <FormikProvider value={form}>
      <Screen>
        <ScreenHeader title={t(isFile ? 'import.fileTitle' : 'import.countryTitle')} />
        <List
          items={rows}
          getKey={(row) => row.date}
          gap={8}
          header={
            <>
              {isFile ? (
                <CalendarFileField name="source" />
              ) : (
                <HolidayCalendarField name="source" />
              )}
              <WorkLocationField
                name="workLocationId"
                label={t('holidays.scope')}
                placeholder={t('holidays.wholeFirm')}
                clearable
              />
              <YearStepper year={year} onChange={setYear} />
              {rows.length > 0 && (
                <SectionHeader
                  title={t('import.found', { count: rows.length })}
                  action={hasNewRows ? selectAllAction : undefined}
                />
              )}
            </>
          }
          renderItem={(row) => (
            <ProposedHolidayCard
              row={row}
              onSelectedChange={(isSelected) => setSelected([row], isSelected)}
            />
          )}
          empty={<HolidayProposalPlaceholder proposal={proposal} year={year} isFile={isFile} />}
        />
        <Footer>
          <Button
            label={
              selectedCount > 0 ? t('import.submit', { count: selectedCount }) : t('holidays.add')
            }
            disabled={selectedCount === 0}
            loading={form.isSubmitting}
            onPress={() => form.handleSubmit()}
          />
        </Footer>
      </Screen>
    </FormikProvider>
  );
}
