import Gps01Icon from '@hugeicons/core-free-icons/Gps01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, TextField, useFormField } from '@/components/ui';
import { useServices } from '@/context/services';
import { useCurrentPosition } from '@/hooks/organization/useCurrentPosition';
import { formatCoordinates } from '@/utils/coordinates';

/** The formik value is text for `parseCoordinates`: typed, pasted or read from the phone. */
export function CoordinatesField({ name }: { name: string }): ReactElement {
  const { t } = useTranslation(['organization', 'common']);
  const { location } = useServices();
  const { setValue } = useFormField<string>(name);
  const position = useCurrentPosition((found) => setValue(formatCoordinates(found)));
  const settingsAction = {
    label: t('common:actions.openSettings'),
    onPress: () => void location.openSettings(),
  };

  return (
    <View className="gap-2.5">
      <TextField
        name={name}
        label={t('locations.coordinates')}
        hint={t('locations.coordinatesHint')}
        placeholder="48.13715, 11.57612"
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
      />
      <Button
        variant="tinted"
        icon={Gps01Icon}
        label={t('locations.useCurrentPosition')}
        loading={position.isLocating}
        onPress={position.locate}
      />
      {position.failure && (
        <Banner
          tone="warning"
          message={t(`locations.positionFailure.${position.failure}`)}
          action={position.failure === 'blocked' ? settingsAction : undefined}
        />
      )}
    </View>
  );
}
