import {
  AREA_UNITS,
  areaUnitOf,
  type AreaUnit,
  type ParcelFields,
} from '@cad-gis-field/core/parcels';
import { publicFields } from '@cad-gis-field/core/parcelSearch';
import { formatFixed } from '@cad-gis-field/core/values';
import { tallyParcels, type ImportPlan, type ParcelTally } from '@cad-gis-field/formats/import';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, Field, Select, Sheet, Text } from '@/components';
import { CheckRow } from '@/components/CheckRow';
import { screenPace } from '@/services/import/pacing';
import { answerImport } from '@/store/importStore';
import { showProblem } from '@/store/toastStore';
import { PagedRows } from './PagedRows';
import { QuestionRow, type QuestionProps } from './QuestionRow';

const VALUES_SHOWN = 3;
const UNITS = Object.keys(AREA_UNITS) as AreaUnit[];

function useTally({ layers, parcels }: ImportPlan): ParcelTally | undefined {
  const [tally, setTally] = useState<ParcelTally>();
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    tallyParcels(
      layers,
      parcels,
      screenPace(signal, () => {}),
    ).then(
      (counted) => signal.aborted || setTally(counted),
      (error) => signal.aborted || showProblem(error),
    );
    return () => controller.abort();
  }, [layers, parcels]);
  return tally;
}

export function QuestionParcels({ plan }: QuestionProps): ReactElement | null {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const tally = useTally(plan);
  if (!plan.parcels) return null;
  const { fields, samples } = plan.parcels;
  const { number, area, areaUnit } = fields;
  // A number is shown in every search result, so an owner's field cannot be one.
  const firstValues = Object.fromEntries([...samples].map(([name, values]) => [name, values[0]]));
  const names = publicFields(firstValues).map(([name]) => name);
  const change = (patch: Partial<ParcelFields>): void =>
    void answerImport({ parcels: { ...fields, ...patch } });

  const rowOf = (name: string): ReactElement => {
    const checked = number.includes(name);
    return (
      <CheckRow
        key={name}
        label={name}
        detail={[...new Set(samples.get(name))].slice(0, VALUES_SHOWN).join(', ')}
        checked={checked}
        onPress={() =>
          change({ number: checked ? number.filter((one) => one !== name) : [...number, name] })
        }
      />
    );
  };
  const numbers = (
    <View className="gap-0.5 rounded-lg bg-field p-3">
      <Text className="font-semibold">{number.join(' + ') || t('parcelMaking.question.none')}</Text>
      {number.length > 0 && tally && (
        <Text figures numberOfLines={3} className="text-sm text-ink-soft">
          {[t('parcelMaking.question.count', { count: tally.count }), tally.firstNumbers.join(', ')]
            .filter(Boolean)
            .join(': ')}
        </Text>
      )}
    </View>
  );
  const read = tally?.firstArea;

  return (
    <QuestionRow
      topic="parcels"
      plan={plan}
      why={t('parcelMaking.question.why')}
      proposal={{ parcels: fields }}
    >
      <Field label={t('parcelMaking.number')}>{numbers}</Field>
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          variant="secondary"
          label={t('parcelMaking.question.choose')}
          onPress={() => setChoosing(true)}
        />
        {number.length > 0 && (
          <Button
            className="flex-1"
            variant="secondary"
            label={t('parcelMaking.question.none')}
            onPress={() => change({ number: [] })}
          />
        )}
      </View>
      {number.length > 0 && (
        <>
          {tally && tally.unnumbered > 0 && (
            <Banner
              tone="info"
              message={t('parcelMaking.question.unnumbered', { count: tally.unnumbered })}
            />
          )}
          <Select
            label={t('parcelMaking.question.areaField')}
            hint={
              read &&
              t('parcelMaking.question.areaSample', {
                written: read.written,
                value: formatFixed(read.areaM2, 2),
              })
            }
            options={[
              { value: '', label: t('parcelMaking.question.noArea') },
              ...names.map((name) => ({ value: name, label: name })),
            ]}
            value={area ?? ''}
            onChange={(name) => change({ area: name || undefined, areaUnit: areaUnitOf(name) })}
          />
          {area !== undefined && (
            <Select<AreaUnit | ''>
              label={t('parcelMaking.question.unit')}
              options={[
                ...(areaUnit
                  ? []
                  : [{ value: '' as const, label: t('parcelMaking.question.noUnit') }]),
                ...UNITS.map((unit) => ({
                  value: unit,
                  label: t(`parcelMaking.question.units.${unit}`),
                })),
              ]}
              value={areaUnit ?? ''}
              onChange={(unit) => change({ areaUnit: unit || undefined })}
            />
          )}
          {tally?.firstUnread && (
            <Banner
              tone="warning"
              message={t('parcelMaking.question.unread', {
                count: tally.unreadAreas,
                written: tally.firstUnread,
              })}
            />
          )}
        </>
      )}
      {choosing && (
        <Sheet
          title={t('parcelMaking.number')}
          onClose={() => setChoosing(false)}
          footer={
            <>
              {numbers}
              <Button label={t('common.done')} onPress={() => setChoosing(false)} />
            </>
          }
        >
          <Text className="text-ink-soft">{t('parcelMaking.question.joinHint')}</Text>
          <PagedRows items={names} renderItem={rowOf} />
        </Sheet>
      )}
    </QuestionRow>
  );
}
