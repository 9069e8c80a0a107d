import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { colors } from '@/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  /** A count disc or an icon. */
  leading: ReactNode;
  open: boolean;
  onToggle: () => void;
  /** Left out where a list shows the contents as rows of its own. */
  children?: ReactNode;
}

export function Accordion({ title, leading, open, onToggle, children }: Props): ReactElement {
  return (
    <Card className="p-0">
      <Pressable
        role="button"
        aria-expanded={open}
        onPress={onToggle}
        className="min-h-14 flex-row items-center gap-3 rounded-lg px-3 py-2 active:bg-rule"
      >
        {leading}
        <Text className="flex-1 text-lg font-semibold">{title}</Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={22} color={colors.ink.soft} />
      </Pressable>
      {open && children ? <View className="gap-3 px-4 pb-4">{children}</View> : null}
    </Card>
  );
}
