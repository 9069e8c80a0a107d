import { unitsSchema } from '@cad-gis-field/core/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailSection, Select } from '@/components';
import { saveSettings, useSettingsStore } from '@/store/settingsStore';
import { showProblem } from '@/store/toastStore';

export function UnitsSection(): ReactElement {
  const { t } = useTranslation();
  const units = useSettingsStore((settings) => settings.units);
  return (
    <DetailSection icon="resize-outline" title={t('settings.units.title')}>
      <Select
        label={t('settings.units.label')}
        hint={t('settings.units.hint')}
        options={(['own', ...unitsSchema.options] as const).map((value) => ({
          value,
          label: t(`settings.units.${value}`),
        }))}
        value={units}
        onChange={(chosen) => saveSettings({ units: chosen }).catch(showProblem)}
      />
    </DetailSection>
  );
}
