import Mars from 'lucide-react-native/icons/mars';
import Venus from 'lucide-react-native/icons/venus';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getBirthYearLimit, LIMITS } from '../../domain/limits';
import type { LocalDate } from '../../domain/local-date';
import { SEXES, type Profile, type Sex } from '../../domain/profile';
import { roundTo } from '../../domain/rounding';
import { convertFromCm, convertToCm, type HeightUnit } from '../../domain/units';
import { useSettings } from '../../hooks/use-settings';
import { FieldError } from '../../ui/field-error';
import type { IconStyle } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { OptionTile } from '../../ui/option-tile';
import { formatFieldNumber, readNumber, readOptionalNumber } from './field-text';
import { FormRow } from './form-row';
import { useFieldSpecs } from './use-field-specs';

export interface ProfileFormValues {
  sex: Sex | null;
  birthYear: string;
  heightCm: string;
  heightFeet: string;
  heightInches: string;
}

const SEX_STYLES: Record<Sex, IconStyle> = {
  female: { icon: Venus, color: 'sleep' },
  male: { icon: Mars, color: 'water' },
};

export function buildProfileFormValues(profile?: Profile): ProfileFormValues {
  if (!profile) return { sex: null, birthYear: '', heightCm: '', heightFeet: '', heightInches: '' };
  const { feet, inches } = convertFromCm(profile.heightCm);
  return {
    sex: profile.sex,
    birthYear: formatFieldNumber(profile.birthYear),
    heightCm: formatFieldNumber(roundTo(profile.heightCm, 1)),
    heightFeet: formatFieldNumber(feet),
    heightInches: formatFieldNumber(inches),
  };
}

function readHeightCm(values: ProfileFormValues, heightUnit: HeightUnit): number {
  if (heightUnit === 'cm') return readNumber(values.heightCm, LIMITS.heightCm);
  return convertToCm({
    feet: readNumber(values.heightFeet, LIMITS.heightFeet),
    inches: readOptionalNumber(values.heightInches, LIMITS.heightInches) ?? 0,
  });
}

export function readProfile(values: ProfileFormValues, heightUnit: HeightUnit, today: LocalDate): Profile {
  if (values.sex === null) throw new RangeError('values.sex must be set, received null');
  return {
    sex: values.sex,
    birthYear: readNumber(values.birthYear, getBirthYearLimit(today)),
    heightCm: readHeightCm(values, heightUnit),
  };
}

export function ProfileFields(): ReactElement {
  const { t } = useTranslation();
  const { heightUnit } = useSettings();
  const { getNumberSpec } = useFieldSpecs();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController<ProfileFormValues, 'sex'>({ name: 'sex', rules: { required: t('fields.sexError') } });
  const heightFields =
    heightUnit === 'cm'
      ? { heightCm: getNumberSpec('heightCm') }
      : { heightFeet: getNumberSpec('heightFeet'), heightInches: getNumberSpec('heightInches') };

  return (
    <Column gap="sm">
      <Row role="radiogroup" aria-label={t('fields.sex')} gap="sm" align="stretch">
        {SEXES.map((sex) => (
          <OptionTile
            key={sex}
            label={t(`fields.sexes.${sex}`)}
            iconStyle={SEX_STYLES[sex]}
            isSelected={sex === value}
            onPress={() => onChange(sex)}
          />
        ))}
      </Row>
      {error?.message !== undefined && <FieldError message={error.message} />}
      <FormRow<ProfileFormValues> fields={{ birthYear: getNumberSpec('birthYear'), ...heightFields }} />
    </Column>
  );
}
