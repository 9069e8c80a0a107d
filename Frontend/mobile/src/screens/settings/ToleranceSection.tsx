import { INTERNATIONAL_FOOT_M } from '@cad-gis-field/core/crs';
import { formatFixed } from '@cad-gis-field/core/values';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DetailRow, DetailSection, Segmented, Text } from '@/components';
import { saveSettings, useSettingsStore } from '@/store/settingsStore';
import { showProblem } from '@/store/toastStore';
import { ToleranceSheet } from './ToleranceSheet';

const USUAL_M = [0.01, 0.02, 0.05, 0.1];

export function ToleranceSection(): ReactElement {
  const { t } = useTranslation();
  const toleranceM = useSettingsStore((settings) => settings.toleranceM);
  const [typing, setTyping] = useState(false);

  return (
    <DetailSection icon="flag-outline" title={t('settings.tolerance.title')}>
      <DetailRow
        label={t('settings.tolerance.label')}
        value={t('settings.tolerance.both', {
          metres: formatFixed(toleranceM),
          feet: formatFixed(toleranceM / INTERNATIONAL_FOOT_M),
        })}
      />
      <Segmented
        label={t('settings.tolerance.label')}
        options={USUAL_M.map((value) => ({
          value,
          label: t('settings.tolerance.metres', { value: formatFixed(value, 2) }),
        }))}
        value={toleranceM}
        onChange={(chosen) => saveSettings({ toleranceM: chosen }).catch(showProblem)}
      />
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('settings.tolerance.other')}
        onPress={() => setTyping(true)}
      />
      <Text className="text-sm text-ink-soft">{t('settings.tolerance.explanation')}</Text>
      {typing && <ToleranceSheet onClose={() => setTyping(false)} />}
    </DetailSection>
  );
}
