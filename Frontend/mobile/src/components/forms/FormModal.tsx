import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorBanner } from '../Banner';
import { Button } from '../Button';
import { closeUnlessKept, Sheet, type SheetProps } from '../Sheet';

interface Props extends Omit<SheetProps, 'footer' | 'list'> {
  onSubmit: () => void;
  submitLabel?: string;
  busy?: boolean;
  /** Why the last save failed. The form stays as it was typed. */
  error?: unknown;
}

/** A sheet of fields above Cancel and Save. */
export function FormModal({ onSubmit, submitLabel, busy, error, ...sheet }: Props): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <ErrorBanner error={error} />
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          variant="secondary"
          label={t('common.cancel')}
          onPress={() => closeUnlessKept(sheet.onClose, sheet.dirty)}
        />
        <Button
          className="flex-1"
          label={submitLabel ?? t('common.save')}
          busy={busy}
          onPress={onSubmit}
        />
      </View>
    </>
  );
  return <Sheet {...sheet} footer={footer} />;
}
