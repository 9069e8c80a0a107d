import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components';

const PAGE = 25;

interface Props<Item> {
  items: Item[];
  renderItem: (item: Item) => ReactElement;
}

/** A list inside the scrolling page. A file may have thousands of layers or bad rows. */
export function PagedRows<Item>({ items, renderItem }: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(PAGE);
  return (
    <View>
      {items.slice(0, shown).map(renderItem)}
      {items.length > shown && (
        <Button
          variant="quiet"
          label={t('import.showMore', { count: items.length - shown })}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </View>
  );
}
