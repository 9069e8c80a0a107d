import { LAYER_COLORS } from '@cad-gis-field/core/layers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '@/theme';
import { Icon } from '../Icon';
import { LayerSwatch } from './LayerSwatch';
import { TileChoice } from './TileChoice';

interface Props {
  value: string | undefined;
  onChange: (color: string) => void;
  /** For an entity: offers "Follow the layer", chosen while `value` is undefined. */
  onFollow?: () => void;
}

const NAMES = Object.keys(LAYER_COLORS) as (keyof typeof LAYER_COLORS)[];

export function ColorChoice({ value, onChange, onFollow }: Props): ReactElement {
  const { t } = useTranslation();
  const chosen = value?.toLowerCase();
  // An imported colour stays on offer, so that trying another does not lose it.
  const [original] = useState(chosen);
  const offered: { value: string; label: string }[] = NAMES.map((name) => ({
    value: LAYER_COLORS[name],
    label: t(`layers.colors.${name}`),
  }));
  if (original && !offered.some((option) => option.value === original)) {
    offered.push({ value: original, label: t('layers.style.ownColor') });
  }

  const options = offered.map((option) => ({
    ...option,
    picture: (
      <View className="items-center justify-center">
        <LayerSwatch color={option.value} size={32} />
        {option.value === chosen && (
          <View className="absolute">
            <Icon name="checkmark" size={22} color={colors.white} />
          </View>
        )}
      </View>
    ),
  }));
  return (
    <TileChoice
      label={t('layers.style.color')}
      columns={6}
      options={options}
      value={chosen}
      onChange={onChange}
      onFollow={onFollow}
    />
  );
}
