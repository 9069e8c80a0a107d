import type { Grid } from '@cad-gis-field/core/model';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card, Icon, Pill, Text } from '@/components';
import { AccuracyPill } from '@/components/position/AccuracyPill';
import { ArrowDial } from '@/components/stakeout/ArrowDial';
import { useGridHeading } from '@/hooks/useGridHeading';
import { setNorthUp, useStakeoutStore } from '@/store/stakeoutStore';
import { showToast } from '@/store/toastStore';
import { colors } from '@/theme';
import { classes } from '@/theme/classes';
import { Bullseye } from './Bullseye';
import { DistanceFigure, OffsetFigures } from './GuidanceFigures';
import type { LiveGuidance } from './useGuidance';

const VERDICT_LOOKS = {
  'on-point': { tone: 'success', icon: 'checkmark-circle' },
  unconfirmed: { tone: 'pending', icon: 'help-circle' },
} as const;

const SMALLEST_DIAL = 170;

/** Says what the arrow follows, and switches it. */
function FollowingSwitch({ following }: { following: boolean }): ReactElement {
  const { t } = useTranslation();
  const northUp = useStakeoutStore((preferences) => preferences.northUp);
  return (
    <Pressable
      role="button"
      aria-label={t(following ? 'stakeout.arrow.toNorthUp' : 'stakeout.arrow.toCompass')}
      onPress={() =>
        following || northUp ? setNorthUp(following) : showToast(t('stakeout.arrow.noCompass'))
      }
      className="min-h-12 flex-row items-center gap-1 rounded-lg px-1 active:bg-rule"
    >
      <Icon name={following ? 'compass-outline' : 'arrow-up'} size={18} color={colors.ink.soft} />
      <Text className="text-sm font-medium text-ink-soft">
        {t(following ? 'stakeout.arrow.compass' : 'stakeout.arrow.northUp')}
      </Text>
    </Pressable>
  );
}

interface Props {
  grid: Grid;
  guidance: LiveGuidance;
}

export function GuidanceCard({ grid, guidance }: Props): ReactElement {
  const { t } = useTranslation();
  const { close, stale, verdict, bearing, position } = guidance;
  const heading = useGridHeading(grid, position);
  // The dial takes whatever room the rest of the screen leaves.
  const [size, setSize] = useState(SMALLEST_DIAL);

  return (
    <Card className="grow p-0">
      <View className="z-10 flex-row items-center justify-between gap-x-2 px-3 pt-1">
        <AccuracyPill />
        {verdict !== 'away' && (
          <Pill
            large
            className="shrink"
            {...VERDICT_LOOKS[verdict]}
            label={t(`stakeout.verdicts.${verdict}`)}
          />
        )}
        {!close && <FollowingSwitch following={heading !== undefined} />}
      </View>
      <View
        className={classes('mx-3 grow', !close && '-mt-4', stale && 'opacity-30')}
        style={{ minHeight: SMALLEST_DIAL }}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setSize(Math.min(layout.width, layout.height))
        }
      >
        <View className="absolute inset-0 items-center justify-center">
          {close ? (
            <Bullseye grid={grid} guidance={guidance} size={size} />
          ) : (
            <ArrowDial bearing={bearing ?? 0} heading={heading} size={size} />
          )}
        </View>
      </View>
      <DistanceFigure grid={grid} guidance={guidance} />
      <OffsetFigures grid={grid} guidance={guidance} />
    </Card>
  );
}
