import { RadiusSchema } from '@groundworks/domain/common/fields';
import type { ProjectInput, ProjectInputSchema } from '@groundworks/domain/projects/schemas';
import { hasRole } from '@groundworks/domain/users/hasRole';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type * as v from 'valibot';
import { useReferenceData } from '../../session/ReferenceData';
import { DateTimeField } from '../../ui/forms/DateTimeField';
import { OptionalSelectField } from '../../ui/forms/SelectField';
import { EmailField, TextField } from '../../ui/forms/TextField';
import type { ValidatedForm } from '../../ui/forms/useValidatedForm';
import { Section } from '../../ui/Section';
import { getProjectPin } from '../positions/pin/Pin';
import { PinField } from '../positions/PinField';

interface ProjectFieldsProps {
  form: ValidatedForm<v.InferInput<typeof ProjectInputSchema>, ProjectInput>;
}

function SitePinField({ form }: ProjectFieldsProps): ReactNode {
  const { t } = useLingui();
  const { lat = null, lon = null, radius_m = RadiusSchema.default } = form.values;
  const latitudeField = form.bindField('lat');
  const longitudeField = form.bindField('lon');
  const radiusField = form.bindField('radius_m');
  return (
    <PinField
      label={t`Site on the map`}
      value={getProjectPin({ lat, lon, radius_m })}
      error={latitudeField.error ?? longitudeField.error ?? radiusField.error}
      onChange={(pin) => {
        latitudeField.onChange(pin?.lat ?? null);
        longitudeField.onChange(pin?.lon ?? null);
        radiusField.onChange(pin?.radius_m ?? radius_m);
      }}
    />
  );
}

function UtilityMarkingFields({ form }: ProjectFieldsProps): ReactNode {
  const { t } = useLingui();
  const expiryField = form.bindField('utility_locate_expiry_date');
  return (
    <Section title={t`Utility marking`}>
      <TextField
        {...form.bindField('utility_locate_reference')}
        label={t`Ledningskollen reference`}
        autoCorrect={false}
      />
      <DateTimeField
        {...expiryField}
        mode="date"
        label={t`Valid until`}
        hint={t`My Day warns the crew three days ahead.`}
        onClear={() => expiryField.onChange(null)}
      />
    </Section>
  );
}

export function ProjectFormFields({ form }: ProjectFieldsProps): ReactNode {
  const { t } = useLingui();
  const { users } = useReferenceData();
  return (
    <>
      <TextField {...form.bindField('name')} label={t`Name`} />
      <OptionalSelectField
        {...form.bindField('foreman_id')}
        label={t`Foreman`}
        noneLabel={t`Nobody`}
        options={users.filter(
          (user) => (user.is_active && hasRole(user, 'foreman')) || user.id === form.values.foreman_id,
        )}
      />
      <TextField {...form.bindField('customer_name')} label={t`Customer`} autoCapitalize="words" />
      <EmailField
        {...form.bindField('customer_email', t`Enter a valid e-mail address.`)}
        label={t`Customer's e-mail`}
      />
      <TextField {...form.bindField('site_address')} label={t`Site address`} autoCapitalize="words" />
      <SitePinField form={form} />
      <UtilityMarkingFields form={form} />
    </>
  );
}
