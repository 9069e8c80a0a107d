import type { Preview } from '@cad-gis-field/formats/import';
import type { BadRow } from '@cad-gis-field/formats/reader';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailRow, DetailSection, Text } from '@/components';
import { problemText } from '@/i18n/problemText';
import { PagedRows } from './PagedRows';
import { skippedByType, skippedText } from './wording';

/** Everything in the file that will not come in. */
export function ImportOmissions({ preview }: { preview: Preview }): ReactElement {
  const { t, i18n } = useTranslation();
  const { badRows } = preview;
  const skipped = skippedByType(preview);
  const skippedTitle = skippedText(preview);

  const typeRow = ([type, ofType]: [string, number]): ReactElement => (
    <View key={type} className="border-t border-rule py-2">
      <DetailRow label={type} value={ofType.toLocaleString(i18n.language)} />
    </View>
  );
  const badRow = ({ line, text, reason }: BadRow): ReactElement => (
    <View key={line} className="border-t border-rule py-2">
      <Text className="text-sm font-semibold text-danger-deep">
        {t('import.badRows.line', { line, reason: problemText(reason) })}
      </Text>
      <Text numberOfLines={2} className="text-sm text-ink-soft">
        {text}
      </Text>
    </View>
  );

  return (
    <>
      {skippedTitle && (
        <DetailSection icon="eye-off-outline" title={skippedTitle}>
          <Text className="text-sm text-ink-soft">{t('import.skipped.hint')}</Text>
          <PagedRows items={skipped} renderItem={typeRow} />
        </DetailSection>
      )}
      {badRows.length > 0 && (
        <DetailSection
          icon="warning-outline"
          title={t('import.badRows.title', { count: badRows.length })}
        >
          <Text className="text-sm text-ink-soft">{t('import.badRows.hint')}</Text>
          <PagedRows items={badRows} renderItem={badRow} />
        </DetailSection>
      )}
    </>
  );
}
