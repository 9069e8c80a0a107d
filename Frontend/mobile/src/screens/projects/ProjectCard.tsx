import { LOCAL_USER } from '@cad-gis-field/core/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card, Icon, IconButton, Pill, Text } from '@/components';
import { recentTimeText } from '@/i18n/dateText';
import type { ProjectSummary } from '@/services/storage';
import { colors } from '@/theme';
import { ProjectThumbnail } from './ProjectThumbnail';

const SYNC_PILLS = {
  local: { tone: 'neutral', icon: 'phone-portrait-outline' },
  synced: { tone: 'success', icon: 'checkmark-circle' },
  pending: { tone: 'pending', icon: 'cloud-upload' },
  conflict: { tone: 'danger', icon: 'alert-circle' },
  offline: { tone: 'neutral', icon: 'cloud-offline' },
} as const;

interface Props {
  summary: ProjectSummary;
  onOpen: () => void;
  onDetails: () => void;
}

export function ProjectCard({ summary, onOpen, onDetails }: Props): ReactElement {
  const { t } = useTranslation();
  const { project, entityCount } = summary;
  const sync = project.isCloud ? project.syncState : 'local';

  return (
    <Card className="p-0">
      <Pressable
        role="button"
        onPress={onOpen}
        onLongPress={onDetails}
        className="rounded-lg px-3 active:bg-rule"
      >
        <View className="flex-row items-center gap-3 py-3">
          <ProjectThumbnail project={project} />
          <View className="flex-1">
            <View className="flex-row items-start gap-2">
              <Text numberOfLines={2} className="flex-1 text-lg font-bold leading-6">
                {project.name}
              </Text>
              <Pill {...SYNC_PILLS[sync]} label={t(`projects.sync.${sync}`)} />
            </View>
            <Text className="mt-0.5 text-sm text-ink-soft">
              {t('projects.summary', { epsg: project.crsEpsg, count: entityCount })}
            </Text>
          </View>
        </View>
        <View className="min-h-12 flex-row items-center gap-1.5 border-t border-rule pr-10">
          {project.ownerId === LOCAL_USER && (
            <Pill className="mr-1.5" label={t('projects.owner')} />
          )}
          <Icon name="time-outline" size={16} color={colors.ink.soft} />
          <Text className="flex-1 text-sm text-ink-soft">{recentTimeText(project.updatedAt)}</Text>
        </View>
      </Pressable>
      <IconButton
        className="absolute bottom-0 right-0"
        icon="ellipsis-horizontal"
        label={t('projects.details.open', { name: project.name })}
        onPress={onDetails}
      />
    </Card>
  );
}
