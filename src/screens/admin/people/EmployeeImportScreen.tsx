import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ImportIntro } from '@/components/people/ImportIntro';
import { ImportPreviewList } from '@/components/people/ImportPreviewList';
import {
  Banner,
  Button,
  Footer,
  ProgressBar,
  Screen,
  ScreenContent,
  ScreenHeader,
  Text,
} from '@/components/ui';
import { useEmployeeImport, type ImportProgress } from '@/hooks/people/useEmployeeImport';
import { countActions } from '@/utils/employeeImport';

/** The upload fills the bar this far. The server's answer completes it. */
const UPLOAD_PERCENT = 80;

function Progress({ isDryRun, uploadedFraction }: ImportProgress): ReactElement {
  const { t } = useTranslation('people');
  const serverStage = isDryRun ? 'checking' : 'saving';
  const label = t(`import.stages.${uploadedFraction < 1 ? 'uploading' : serverStage}`);
  return (
    <View className="gap-1.5">
      <Text variant="secondary" aria-live="polite">
        {label}
      </Text>
      <ProgressBar label={label} percent={uploadedFraction * UPLOAD_PERCENT} />
    </View>
  );
}

export function EmployeeImportScreen(): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const { preview, progress, failure, pickFile, applyAnswers, startImport } = useEmployeeImport();
  const counts = countActions(preview?.rows ?? []);
  const changeCount = counts.create + counts.update;
  const canImport = counts.error === 0 && changeCount > 0;
  const isBusy = Boolean(progress);

  return (
    <Screen>
      <ScreenHeader title={t('import.title')} backDisabled={progress?.isDryRun === false} />
      {preview ? (
        <ImportPreviewList
          preview={preview}
          isBusy={isBusy}
          applyAnswers={applyAnswers}
          pickFile={pickFile}
        />
      ) : (
        <ScreenContent>
          <ImportIntro />
        </ScreenContent>
      )}
      <Footer>
        <View className="gap-3">
          {failure && (
            <Banner
              tone="danger"
              message={failure.message}
              action={failure.retry && { label: t('common:actions.retry'), onPress: failure.retry }}
            />
          )}
          {progress && <Progress {...progress} />}
          {canImport && counts.create > 0 && !isBusy && (
            <Text variant="secondary" className="text-center">
              {t('import.inviteCount', { count: counts.create })}
            </Text>
          )}
          {preview ? (
            <Button
              label={canImport ? t('import.start', { count: changeCount }) : t('import.action')}
              disabled={!canImport}
              loading={isBusy}
              onPress={startImport}
            />
          ) : (
            <Button label={t('import.chooseFile')} loading={isBusy} onPress={pickFile} />
          )}
        </View>
      </Footer>
    </Screen>
  );
}
