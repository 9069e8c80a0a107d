import type { Grid } from '@cad-gis-field/core/model';
import { isPoor } from '@cad-gis-field/core/position';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { poorAccuracyText, statusHint } from '@/i18n/positionText';
import type { LivePosition } from '@/store/livePosition';
import { requestPosition } from '@/store/positionStore';
import { openLocationSettings } from '@/store/takeFix';
import { Banner } from '../Banner';
import { Button } from '../Button';

interface Props {
  live: LivePosition;
  grid: Grid;
}

/** What is wrong with the position, the gravest first; nothing where all is well. */
export function PositionNotice({ live, grid }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { status, position } = live;
  if (status === 'waiting' || status === 'not-asked') {
    return <Banner tone="info" message={statusHint(live)} />;
  }
  if (status !== 'live' || !position) return <Banner tone="warning" message={statusHint(live)} />;
  if (position.outsideArea) {
    return <Banner tone="warning" message={statusHint({ status: 'outside-area' })} />;
  }
  if (position.outsideShift) return <Banner tone="warning" message={t('position.outsideShift')} />;
  return isPoor(position.accuracyM) ? (
    <Banner tone="warning" message={poorAccuracyText(position, grid)} />
  ) : null;
}

/** The way to give permission; nothing once it is given. */
export function PermissionButton({ live }: Pick<Props, 'live'>): ReactElement | null {
  const { t } = useTranslation();
  if (live.status === 'not-asked') {
    return <Button icon="locate" label={t('position.allow')} onPress={requestPosition} />;
  }
  return live.status === 'denied' ? (
    <Button
      icon="settings-outline"
      label={t('position.openSettings')}
      onPress={openLocationSettings}
    />
  ) : null;
}
