import { foldText } from '@cad-gis-field/core/values';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountDisc, DockedSearch, EmptyState, ListRow, Sheet } from '@/components';
import type { PointTable } from './pointRows';

interface Props {
  codes: PointTable['codes'];
  chosen: string | undefined;
  onChoose: (code: string) => void;
  onClose: () => void;
}

export function CodeSheet({ codes, chosen, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const wanted = foldText(query.trim());
  const found = codes.filter(([code]) => foldText(code).includes(wanted));

  return (
    <Sheet
      list
      title={t('points.filter.codes')}
      onClose={onClose}
      footer={
        <DockedSearch label={t('points.filter.searchCodes')} value={query} onChange={setQuery} />
      }
    >
      <FlashList
        key={wanted}
        data={found}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<EmptyState icon="search" title={t('points.filter.noCode')} />}
        renderItem={({ item: [code, count] }) => (
          <ListRow
            label={code}
            selected={code === chosen}
            trailing={<CountDisc count={count} />}
            onPress={() => {
              onChoose(code);
              onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
}
