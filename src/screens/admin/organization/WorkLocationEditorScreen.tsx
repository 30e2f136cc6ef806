import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { TimeZoneField } from '@/components/common';
import { ClientCompanyField } from '@/components/organization/ClientCompanyField';
import { CoordinatesField } from '@/components/organization/CoordinatesField';
import { DeleteRecordButton } from '@/components/organization/DeleteRecordButton';
import { RecordLoader } from '@/components/organization/RecordLoader';
import { FormScreen, TextField } from '@/components/ui';
import { useRecordForm } from '@/hooks/organization/useRecordForm';
import type { Schema } from '@/lib/api';
import { i18n } from '@/lib/i18n';
import { decimalText, getRequiredMessage, requiredChoice, requiredText } from '@/lib/validation';
import { useRouteParams } from '@/navigation/hooks';
import { formatCoordinates, parseCoordinates } from '@/utils/coordinates';
import { parseDecimal } from '@/utils/decimal';

const DEFAULT_RADIUS_M = 300;
const MAX_RADIUS_M = 100_000;

const validationSchema = object({
  name: requiredText(),
  clientCompanyId: requiredChoice(),
  coordinates: string()
    .trim()
    .test(
      'coordinates',
      () => i18n.t('locations.coordinatesError', { ns: 'organization' }),
      (text) => !text || parseCoordinates(text) !== null,
    ),
  radiusM: decimalText({ min: 1, max: MAX_RADIUS_M, fractionDigits: 0 }).required(
    getRequiredMessage,
  ),
});

type Props = { location?: Schema<'WorkLocation'>; clientCompanyId?: string };

function WorkLocationForm({ location, clientCompanyId = '' }: Props): ReactElement {
  const { t } = useTranslation('organization');
  const { latitude = null, longitude = null } = location ?? {};
  const form = useRecordForm({
    resource: 'work-locations',
    id: location?.id,
    validationSchema,
    initialValues: {
      name: location?.name ?? '',
      clientCompanyId: location?.clientCompanyId ?? clientCompanyId,
      coordinates:
        latitude === null || longitude === null ? '' : formatCoordinates({ latitude, longitude }),
      radiusM: String(location?.radiusM ?? DEFAULT_RADIUS_M),
      timeZone: location?.timeZone ?? '',
    },
    toBody: ({ coordinates, radiusM, timeZone, ...values }) => ({
      ...values,
      ...(parseCoordinates(coordinates) ?? { latitude: null, longitude: null }),
      radiusM: Number(parseDecimal(radiusM)),
      timeZone: timeZone || null,
    }),
  });

  return (
    <FormScreen
      form={form}
      title={t(location ? 'locations.editTitle' : 'locations.newTitle')}
      headerRight={location && <DeleteRecordButton resource="work-locations" record={location} />}
    >
      <TextField name="name" label={t('name')} required />
      <ClientCompanyField
        name="clientCompanyId"
        required
        initialOptions={
          location && [{ value: location.clientCompanyId, label: location.clientCompanyName }]
        }
      />
      <CoordinatesField name="coordinates" />
      <TextField
        name="radiusM"
        label={t('locations.radius')}
        hint={t('locations.radiusHint')}
        required
        suffix="m"
        keyboardType="number-pad"
      />
      <TimeZoneField
        name="timeZone"
        placeholder={t('locations.firmTimeZone')}
        hint={t('locations.timeZoneHint')}
        clearable
      />
    </FormScreen>
  );
}

export function WorkLocationEditorScreen(): ReactElement {
  const { t } = useTranslation('organization');
  const { workLocationId, clientCompanyId } = useRouteParams<'WorkLocationEditor'>() ?? {};
  if (!workLocationId) return <WorkLocationForm clientCompanyId={clientCompanyId} />;
  return (
    <RecordLoader resource="work-locations" id={workLocationId} title={t('locations.editTitle')}>
      {(location) => <WorkLocationForm location={location} />}
    </RecordLoader>
  );
}
