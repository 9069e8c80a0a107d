import type { Project } from '@cad-gis-field/core/model';
import type { Position } from '@cad-gis-field/core/position';
import { formatFixed } from '@cad-gis-field/core/values';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { accuracyText, lengthText } from '@/i18n/positionText';
import type { LivePosition } from '@/store/livePosition';
import { DetailRow } from '../DetailSection';
import { Sheet } from '../Sheet';
import { PermissionButton, PositionNotice } from './PositionNotice';
import { ShiftChoices } from './ShiftChoices';

interface Props {
  project: Project;
  live: LivePosition;
  onClose: () => void;
}

function FixRows({ project, position }: { project: Project; position: Position }): ReactElement {
  const { t } = useTranslation();
  const { coord, height, accuracyM, observation } = position;
  const { latitude, longitude, source, heightSystem = 'unstated' } = observation;
  return (
    <>
      <DetailRow label={t('position.details.east')} value={lengthText(coord[0], project)} />
      <DetailRow label={t('position.details.north')} value={lengthText(coord[1], project)} />
      {height !== undefined && (
        <DetailRow
          label={t('position.details.height', {
            system: t(`position.heightSystems.${heightSystem}`),
          })}
          value={lengthText(height, project)}
        />
      )}
      <DetailRow label={t('position.details.accuracy')} value={accuracyText(accuracyM, project)} />
      {accuracyM !== observation.accuracyM && (
        <DetailRow
          label={t('position.details.receiver')}
          value={accuracyText(observation.accuracyM, project)}
        />
      )}
      <DetailRow
        label={t('position.details.source')}
        value={t(`position.sources.${source}`, { defaultValue: source })}
      />
      <DetailRow
        label={t('position.details.wgs84')}
        value={t('position.details.wgs84Value', {
          latitude: formatFixed(latitude, 8),
          longitude: formatFixed(longitude, 8),
        })}
      />
    </>
  );
}

/** Where the position comes from, and how it reaches the project's coordinates. */
export function PositionSheet({ project, live, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { position } = live;
  const shift = project.shift ?? position?.observation.shift;
  return (
    <Sheet title={t('position.title')} onClose={onClose}>
      <PositionNotice live={live} grid={project} />
      <PermissionButton live={live} />
      <View className="gap-3">
        {position && <FixRows project={project} position={position} />}
        <DetailRow label={t('position.details.system')} value={project.crs.name} />
        {shift && (
          <DetailRow
            label={t('position.shift.title')}
            value={
              shift.towgs84.length === 0
                ? t('position.shift.none')
                : t('position.shift.value', {
                    name: shift.name,
                    accuracy: accuracyText(shift.accuracyM, project),
                  })
            }
          />
        )}
      </View>
      {position && <ShiftChoices project={project} position={position} />}
    </Sheet>
  );
}
