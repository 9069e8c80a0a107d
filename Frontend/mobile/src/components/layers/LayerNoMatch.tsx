import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState';

export function LayerNoMatch(): ReactElement {
  const { t } = useTranslation();
  return <EmptyState icon="search" title={t('layers.noMatch')} message={t('layers.noMatchHint')} />;
}
