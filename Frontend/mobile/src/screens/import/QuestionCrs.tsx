import { findCrs, requireCrs } from '@cad-gis-field/core/crs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Select } from '@/components';
import { CrsPicker } from '@/components/crs/CrsPicker';
import { CrsSheet } from '@/components/crs/CrsSheet';
import { choose } from '@/store/dialogStore';
import { answerImport } from '@/store/importStore';
import { QuestionRow, type QuestionProps } from './QuestionRow';

/** WGS 84, ETRS89, NAD83, NAD83(2011), GDA94, GDA2020, SIRGAS 2000, TUREF, ED50 and NAD27. */
const COMMON_DATUMS = [4326, 4258, 4269, 6318, 4283, 7844, 4674, 5252, 4230, 4267];
const WEB_MERCATOR = 3857;

const optionOf = (epsg: number) => ({ value: String(epsg), label: requireCrs(epsg).name });

export function QuestionCrs({ preview, plan }: QuestionProps): ReactElement {
  const { t } = useTranslation();
  const [listOpen, setListOpen] = useState(false);
  const epsg = plan.crs?.epsg;
  const label = t('import.crs.label');
  const answer = (code: string | number): Promise<void> => answerImport({ epsg: Number(code) });

  async function chooseUnprojected(): Promise<void> {
    const code = await choose({
      title: label,
      choices: [WEB_MERCATOR, ...COMMON_DATUMS].map(optionOf),
    });
    if (code) await answer(code);
  }

  let why: string = t(epsg ? 'import.crs.assumed' : 'import.crs.choose');
  if (preview.epsg && !findCrs(preview.epsg)) why = t('import.crs.unknown', { epsg: preview.epsg });

  const degrees = plan.geographic && epsg;
  const fitsNowhere = plan.placement?.outside === 'most' && !plan.placement.remedy;
  const otherKind = degrees ? (
    <Button variant="quiet" label={t('import.crs.grid')} onPress={() => setListOpen(true)} />
  ) : (
    (!epsg || fitsNowhere) && (
      <Button variant="quiet" label={t('import.crs.notGrid')} onPress={chooseUnprojected} />
    )
  );

  return (
    <QuestionRow
      footer={otherKind}
      topic="crs"
      plan={plan}
      why={why}
      proposal={epsg ? { epsg } : undefined}
    >
      {degrees ? (
        <Select
          label={label}
          options={[...new Set([...COMMON_DATUMS, epsg])].map(optionOf)}
          value={String(epsg)}
          onChange={answer}
        />
      ) : (
        <CrsPicker label={label} value={epsg} onChange={(entry) => answer(entry.epsg)} />
      )}
      {listOpen && (
        <CrsSheet
          title={label}
          value={epsg}
          onClose={() => setListOpen(false)}
          onChoose={(entry) => {
            setListOpen(false);
            void answer(entry.epsg);
          }}
        />
      )}
    </QuestionRow>
  );
}
