import { Checkbox, SimpleGrid, TextInput } from '@mantine/core';
import type { FleetAtm } from '@wallet/api/console';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { closeWithSuccess, FormDialog } from '../../forms/dialogs.tsx';
import { useRequestForm } from '../../forms/use-request-form.ts';
import { Fact, FactList } from '../../ui/FactList.tsx';
import { Identifier } from '../../ui/Identifier.tsx';
import { buildAtmFormSchema, getInitialValues } from './atm-form.ts';

/** Edits `atm`, or creates a machine if it is undefined. */
export function AtmDialog({ atm, onClose }: { atm: FleetAtm | undefined; onClose: () => void }): ReactNode {
  const { t } = useTranslation('atms');
  const api = useApi();
  const texts = t(atm ? 'edit' : 'creation', { returnObjects: true });
  const { form, submission } = useRequestForm({
    initialValues: getInitialValues(atm),
    schema: buildAtmFormSchema(t),
    sendRequest: (site) => (atm ? api.updateAtm(atm.id, site) : api.createAtm(site)),
    errorFields: { atm_name_taken: 'name' },
    onSuccess: closeWithSuccess(texts.success, onClose),
  });

  return (
    <FormDialog texts={texts} submission={submission} onClose={onClose}>
      <TextInput label={t('fields.name')} data-autofocus {...form.getInputProps('name')} />
      <TextInput label={t('fields.address')} autoComplete="off" {...form.getInputProps('address')} />
      <SimpleGrid cols={2}>
        <TextInput
          label={t('fields.lat')}
          description={t('example', { value: '13.6989' })}
          {...form.getInputProps('lat')}
        />
        <TextInput
          label={t('fields.lng')}
          description={t('example', { value: '−89.1914' })}
          {...form.getInputProps('lng')}
        />
      </SimpleGrid>
      <Checkbox label={t('fields.isOpenAllDay')} {...form.getInputProps('isOpenAllDay', { type: 'checkbox' })} />
      {!form.values.isOpenAllDay && (
        <SimpleGrid cols={2}>
          <TextInput type="time" label={t('fields.opensAt')} {...form.getInputProps('opensAt')} />
          <TextInput type="time" label={t('fields.closesAt')} {...form.getInputProps('closesAt')} />
        </SimpleGrid>
      )}
      {atm && (
        <FactList>
          <Fact label={t('fields.id')}>
            <Identifier value={atm.id} />
          </Fact>
        </FactList>
      )}
    </FormDialog>
  );
}
