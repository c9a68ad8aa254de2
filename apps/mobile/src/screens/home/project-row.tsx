import type { Project, ProjectStatus } from '@whozit/api-client';
import { router } from 'expo-router';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { Chip, type ChipProps } from '@/components/ui/chip';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { countDaysLeft, formatDaysLeft } from '@/lib/expiry';
import { describeProjectFormat, getProjectTitle } from '@/lib/project-labels';

import { ProjectThumbnail } from './project-thumbnail';

const EXPIRY_WARNING_DAYS = 3;

const STATUS_CHIPS: Record<ProjectStatus, ChipProps> = {
  draft: { label: 'Uploading', tone: 'accent' },
  uploading: { label: 'Uploading', tone: 'accent' },
  queued: { label: 'Queued', tone: 'accent' },
  tracking: { label: 'Tracking', tone: 'accent' },
  rendering: { label: 'Rendering', tone: 'accent' },
  ready: { label: 'Ready', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
  expired: { label: 'Expired', tone: 'secondary' },
  deleted: { label: 'Deleted', tone: 'secondary' },
};

/** The text beside the status chip. Statuses with measurable progress show a bar instead. */
function getStatusNote({ status, result }: Project): { text: string; isUrgent?: boolean } | null {
  if (status === 'queued') return { text: 'Starting soon' };
  if (status === 'failed') return { text: 'No allowance used' };
  if (status !== 'ready' || !result) return null;
  const dayCount = countDaysLeft(result.expiresAt, new Date());
  return { text: formatDaysLeft(dayCount), isUrgent: dayCount <= EXPIRY_WARNING_DAYS };
}

export const ProjectRow = memo(function ProjectRow({ project }: { project: Project }) {
  const { id, status, progress } = project;
  const title = getProjectTitle(project);
  const format = describeProjectFormat(project);
  const chip = STATUS_CHIPS[status];
  const note = getStatusNote(project);
  const hasProgress = chip.tone === 'accent' && !note;

  return (
    <Pressable
      role="button"
      aria-label={[title, format, chip.label, note?.text].filter(Boolean).join(', ')}
      onPress={() => router.navigate({ pathname: '/projects/[id]', params: { id } })}
      className="flex-row items-center gap-3 rounded-lg border border-outline bg-card p-2 pr-3 active:bg-raised"
    >
      <ProjectThumbnail project={project} />
      <View className="flex-1 gap-0.5">
        <Text
          variant="headline"
          tone={status === 'expired' ? 'secondary' : 'primary'}
          numberOfLines={1}
        >
          {title}
        </Text>
        <Text variant="caption" tone="secondary">
          {format}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-1.5">
          <Chip {...chip} />
          {hasProgress && <ProgressBar label={chip.label} fraction={progress} className="flex-1" />}
          {note && (
            <Text variant="caption" tone={note.isUrgent ? 'warning' : 'secondary'}>
              {note.text}
            </Text>
          )}
        </View>
      </View>
    </Pressable>
  );
});
