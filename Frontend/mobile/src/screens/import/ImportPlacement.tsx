import type { Placement } from '@cad-gis-field/formats/import';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '@/components';
import { answerImport } from '@/store/importStore';
import { remedyText } from './wording';

/** Points out data that lies outside its system's area, and offers the reading that would fit. */
export function ImportPlacement({ placement }: { placement?: Placement }): ReactElement | null {
  const { t } = useTranslation();
  if (!placement || placement.outside === 'none') return null;
  const { outside, outsideOf = '', remedy } = placement;
  const advice = remedy ? remedyText(remedy) : t('import.placement.check');
  const onlySwaps = !remedy?.signs && !remedy?.units;
  return (
    <>
      <Banner
        tone="warning"
        message={`${t(`import.placement.${outside}`, { crs: outsideOf })} ${advice}`}
      />
      {remedy && (
        <Button
          variant="outline"
          icon="swap-horizontal"
          label={t(onlySwaps ? 'import.placement.swap' : 'import.placement.apply')}
          onPress={() => answerImport(remedy)}
        />
      )}
    </>
  );
}
