import type { ImportAnswers, ImportPlan, Preview, Topic } from '@cad-gis-field/formats/import';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '@/components';
import { answerImport } from '@/store/importStore';
import { classes } from '@/theme/classes';

export interface QuestionProps {
  preview: Preview;
  plan: ImportPlan;
  answers: ImportAnswers;
}

interface Props {
  topic: Topic;
  plan: ImportPlan;
  /** Why the file leaves this open. */
  why: string;
  /** The answer that is on show; absent where there is none to confirm. */
  proposal?: ImportAnswers;
  footer?: ReactNode;
  children: ReactNode;
}

/** A step row that is amber, with its reason and a Confirm button, until it is answered. */
export function QuestionRow({ topic, plan, why, proposal, footer, children }: Props): ReactElement {
  const { t } = useTranslation();
  const pending = plan.asks.includes(topic);
  return (
    <View
      className={classes('gap-2 border-l-4 pl-3', pending ? 'border-warning' : 'border-primary')}
    >
      {children}
      {pending && <Text className="text-sm font-medium text-warning-deep">{why}</Text>}
      {pending && proposal && (
        <Button
          variant="outline"
          icon="checkmark"
          label={t('import.questions.confirmTopic', { topic: t(`import.topics.${topic}`) })}
          onPress={() => answerImport(proposal)}
        />
      )}
      {footer}
    </View>
  );
}
