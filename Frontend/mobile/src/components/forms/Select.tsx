import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { colors } from '@/theme';
import { Field } from './Field';

interface Props<Value> {
  label: string;
  hint?: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

const TEXT = { color: colors.ink.DEFAULT, fontSize: 16 };

// Android's spinner and iOS's wheel size themselves; a browser's select does not.
const BOX = Platform.select({
  web: { height: 48, paddingHorizontal: 8, borderWidth: 0, backgroundColor: colors.white },
});

/** The platform's own list, for a choice among a few. */
export function Select<Value extends string>({
  label,
  hint,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <Field label={label} hint={hint}>
      <View className="overflow-hidden rounded-lg border border-outline bg-white web:pr-2">
        <Picker
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={(chosen) => onChange(chosen)}
          dropdownIconColor={colors.ink.soft}
          style={{ ...TEXT, ...BOX }}
          itemStyle={{ ...TEXT, height: 110 }}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}
