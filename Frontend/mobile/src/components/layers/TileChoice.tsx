import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { classes } from '@/theme/classes';
import { Chip } from '../Chip';
import { Text } from '../Text';

export interface TileOption<Value> {
  value: Value;
  label: string;
  picture: ReactNode;
}

interface Props<Value> {
  label: string;
  options: TileOption<Value>[];
  columns: number;
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Adds "Follow the layer", which is chosen while there is no value. */
  onFollow?: () => void;
}

/** One choice among pictures, each a thumb wide. */
export function TileChoice<Value>({
  label,
  options,
  columns,
  value,
  onChange,
  onFollow,
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={label} className="gap-1">
      <View className="flex-row items-center justify-between gap-2">
        <Text className="shrink text-sm font-semibold text-ink-soft">{label}</Text>
        {onFollow && (
          <Chip
            role="radio"
            label={t('layers.style.follow')}
            selected={value === undefined}
            onPress={onFollow}
          />
        )}
      </View>
      <View className="-m-0.5 flex-row flex-wrap">
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Pressable
              key={option.label}
              role="radio"
              aria-label={option.label}
              aria-checked={selected}
              onPress={() => onChange(option.value)}
              className="p-0.5 active:opacity-60"
              style={{ width: `${Math.floor(10_000 / columns) / 100}%` }}
            >
              <View
                className={classes(
                  'min-h-12 items-center justify-center rounded-lg border-2',
                  selected ? 'border-primary bg-primary-wash' : 'border-field bg-field',
                )}
              >
                {option.picture}
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
