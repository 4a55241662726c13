import {
  type Crop,
  CROPS,
  listSuspectedRiskCodes,
  REPORT_SEVERITIES,
  type ReportCategory,
} from '@rugiada/contract';
import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/ui/SegmentedControl';
import { useProfile } from '@/contexts/ProfileContext';
import { getDefaultVariety, listVarietyChoices, type ReportFormInput } from '@/utils/reportForm';

import { CategoryGrid } from './CategoryGrid';
import { ChipGroup } from './ChipGroup';
import { FormField } from './FormField';

function CategoryField(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<ReportFormInput>();
  const { field, fieldState } = useController({ control, name: 'category' });
  const { ref, value, onChange } = field;

  function selectCategory(category: ReportCategory): void {
    setValue('suspectedRiskCode', null);
    onChange(category);
  }

  return (
    <FormField
      ref={ref}
      label={t('reports.form.category.label')}
      errorMessage={fieldState.error && t('reports.form.category.error')}
    >
      <CategoryGrid selectedCategory={value} onSelect={selectCategory} />
    </FormField>
  );
}

interface RequiredChoiceFieldProps<Value> {
  name: 'crop' | 'severity';
  options: Option<Value>[];
  onSelect?: (value: Value) => void;
}

function RequiredChoiceField<Value extends string | number>({
  name,
  options,
  onSelect,
}: RequiredChoiceFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange } = field;

  function selectValue(selectedValue: Value): void {
    onSelect?.(selectedValue);
    onChange(selectedValue);
  }

  return (
    <FormField
      ref={ref}
      label={t(`reports.form.${name}.label`)}
      errorMessage={fieldState.error && t(`reports.form.${name}.error`)}
    >
      <ChipGroup options={options} selectedValue={value} onSelect={selectValue} />
    </FormField>
  );
}

interface OptionalChoiceFieldProps {
  name: 'variety' | 'suspectedRiskCode';
  options: Option<string>[];
}

function OptionalChoiceField({ name, options }: OptionalChoiceFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { value, onChange } = useController({ name }).field;
  if (options.length === 0) return null;
  return (
    <FormField label={t(`reports.form.${name}.label`)} hint={t(`reports.form.${name}.hint`)}>
      <ChipGroup
        options={options}
        selectedValue={value}
        onSelect={onChange}
        onClear={() => onChange(null)}
      />
    </FormField>
  );
}

/** The fields that say what was seen, on which plant and how severe it is. */
export function ObservationFields(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const { control, setValue } = useFormContext<ReportFormInput>();
  const { category, crop } = useWatch({ control });
  const varieties = crop ? listVarietyChoices(profile, crop) : [];
  const riskCodes = crop && category ? listSuspectedRiskCodes(crop, category) : [];

  function resetCropDependentFields(selectedCrop: Crop): void {
    setValue('variety', getDefaultVariety(profile, selectedCrop));
    setValue('suspectedRiskCode', null);
  }

  return (
    <>
      <CategoryField />
      <RequiredChoiceField
        name="crop"
        options={CROPS.map(value => ({ value, label: t(`terms.crop.${value}`) }))}
        onSelect={resetCropDependentFields}
      />
      <OptionalChoiceField
        name="variety"
        options={varieties.map(value => ({ value, label: t(`terms.variety.${value}`) }))}
      />
      <OptionalChoiceField
        name="suspectedRiskCode"
        options={riskCodes.map(value => ({ value, label: t(`terms.alertType.${value}`) }))}
      />
      <RequiredChoiceField
        name="severity"
        options={REPORT_SEVERITIES.map(value => ({
          value,
          label: `${value} · ${upperFirst(t(`reports.severity.${value}`))}`,
        }))}
      />
    </>
  );
}
