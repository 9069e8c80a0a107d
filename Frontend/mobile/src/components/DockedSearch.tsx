import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '@/theme';
import { Input } from './forms/Input';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  /** The placeholder, and the field's accessible name. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
  /** A tinted icon button beside the field. */
  children?: ReactNode;
}

/** Goes in a screen's `dock` or a sheet's `footer`. */
export function DockedSearch({ label, value, onChange, autoFocus, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <Input
        className="flex-1 bg-field"
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        returnKeyType="search"
        leading={<Icon name="search" size={20} color={colors.ink.soft} />}
        trailing={
          value !== '' && (
            <IconButton
              icon="close-circle"
              label={t('common.clearSearch')}
              onPress={() => onChange('')}
              className="-my-px -mr-3"
            />
          )
        }
      />
      {children}
    </View>
  );
}
