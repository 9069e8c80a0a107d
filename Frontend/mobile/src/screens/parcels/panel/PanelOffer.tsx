import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components';
import { useDrawingStore } from '@/store/drawing/drawingStore';
import { openPanel } from '@/store/parcels/parcelPanelStore';

/** Leads from one selected polygon to its panel. */
export function PanelOffer(): ReactElement | null {
  const { t } = useTranslation();
  const feature = useDrawingStore(({ selection, selected, picksSeveral }) =>
    selection.length === 1 && !picksSeveral ? selected[0] : undefined,
  );
  if (feature?.entity.type !== 'polygon') return null;
  const number = feature.parcel?.parcelNumber;
  return (
    <Button
      className="mb-1.5"
      variant="outline"
      icon="flag-outline"
      label={number ? t('parcelPanel.open', { number }) : t('parcelPanel.openPolygon')}
      onPress={() => openPanel(feature.entity.id)}
    />
  );
}
