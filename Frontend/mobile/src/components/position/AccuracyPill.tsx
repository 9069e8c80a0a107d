import type { Grid } from '@cad-gis-field/core/model';
import { isPoor } from '@cad-gis-field/core/position';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useLivePosition } from '@/hooks/useLivePosition';
import { i18n } from '@/i18n';
import { accuracyText, statusLabel } from '@/i18n/positionText';
import type { LivePosition, PositionStatus } from '@/store/livePosition';
import { requestPosition } from '@/store/positionStore';
import { useProjectStore } from '@/store/projectStore';
import type { IconSource } from '../Icon';
import { Pill, type PillTone } from '../Pill';
import { PositionSheet } from './PositionSheet';
import { satelliteGlyph } from './SatelliteGlyph';

interface Look {
  tone: PillTone;
  icon: IconSource;
}

const WARNING: Look = { tone: 'warning', icon: 'warning' };
const LOOKS: Record<PositionStatus, Look> = {
  'not-asked': { tone: 'info', icon: 'locate' },
  denied: { tone: 'neutral', icon: 'ban' },
  'switched-off': { tone: 'neutral', icon: 'ban' },
  waiting: { tone: 'neutral', icon: satelliteGlyph },
  live: { tone: 'good', icon: satelliteGlyph },
  stale: { tone: 'danger', icon: 'time' },
  'no-shift': WARNING,
  'outside-area': WARNING,
};

function lookOf(live: LivePosition, grid: Grid): Look & { label: string } {
  const { status, position } = live;
  if (status !== 'live' || !position) return { ...LOOKS[status], label: statusLabel(live) };
  const { accuracyM, outsideArea } = position;
  return {
    ...(isPoor(accuracyM) || outsideArea ? WARNING : LOOKS.live),
    label: accuracyM === null ? i18n.t('position.unknownPill') : accuracyText(accuracyM, grid),
  };
}

/** The state of the position in the open project. A tap asks for it, or opens its details. */
export function AccuracyPill(): ReactElement | null {
  const { t } = useTranslation();
  const live = useLivePosition();
  const project = useProjectStore((state) => state.project);
  const [open, setOpen] = useState(false);
  if (!project) return null;

  const look = lookOf(live, project);
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('position.named', { status: look.label })}
        onPress={() => (live.status === 'not-asked' ? void requestPosition() : setOpen(true))}
        className="min-h-12 shrink justify-center active:opacity-60"
      >
        <Pill large {...look} />
      </Pressable>
      {open && <PositionSheet project={project} live={live} onClose={() => setOpen(false)} />}
    </>
  );
}
