import { CODE_PAGES, codePageOf, questionOf, wordsIn } from '@cad-gis-field/formats/import';
import { getLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Select, Text } from '@/components';
import { answerImport } from '@/store/importStore';
import { QuestionRow, type QuestionProps } from './QuestionRow';

export function QuestionEncoding({ preview, plan, answers }: QuestionProps): ReactElement {
  const { t } = useTranslation();
  const samples = questionOf(preview, 'encoding')?.samples ?? [];
  const encoding =
    CODE_PAGES.find((page) => page === answers.encoding) ??
    codePageOf(getLocales()[0].languageCode ?? '');
  return (
    <QuestionRow
      topic="encoding"
      plan={plan}
      why={t('import.encoding.why')}
      proposal={{ encoding }}
    >
      <Select
        label={t('import.encoding.label')}
        options={CODE_PAGES.map((value) => ({
          value,
          label: `${t(`import.encoding.${value}`)}: ${wordsIn(samples, value)[0] ?? ''}`,
        }))}
        value={encoding}
        onChange={(chosen) => answerImport({ encoding: chosen })}
      />
      <Text className="rounded-lg bg-field p-3 font-semibold">
        {wordsIn(samples, encoding).join(' · ')}
      </Text>
    </QuestionRow>
  );
}
