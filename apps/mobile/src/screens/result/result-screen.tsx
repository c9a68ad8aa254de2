import type { Project, ProjectResult } from '@whozit/api-client';
import { format } from 'date-fns/format';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { ProjectHeader } from '@/components/project/project-header';
import { Card } from '@/components/ui/card';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { getGameParts } from '@/lib/game-timeline';
import { colors } from '@/theme/tokens';

import { ExportActions } from './export-actions';
import { PendingResult } from './pending-result';
import { ResultPlayer } from './result-player';
import { useResultFile } from './use-result-file';

function DateFact({ icon: Icon, label, date }: { icon: LucideIcon; label: string; date: string }) {
  return (
    <View accessible className="flex-1 flex-row items-center gap-2.5 px-3 py-2.5">
      <Icon size={20} color={colors.secondary} />
      <View className="flex-1">
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
        <Text variant="label">{format(date, 'MMM d')}</Text>
      </View>
    </View>
  );
}

export function ResultScreen({ project, result }: { project: Project; result: ProjectResult }) {
  const [file, downloadAgain] = useResultFile(project.id);
  const uri = file.status === 'ready' ? file.uri : null;
  const { clipDurationSec, countdownSec } = project;

  return (
    <Screen
      padded={false}
      header={<ProjectHeader project={project} />}
      footer={<ExportActions uri={uri} />}
      contentClassName="gap-2.5 pb-1"
    >
      {uri && <OfflineBanner message="Playing the copy on this phone." className="mx-screen" />}
      {file.status === 'ready' ? (
        <ResultPlayer
          uri={file.uri}
          durationSeconds={result.durationSec}
          parts={countdownSec ? getGameParts(clipDurationSec, countdownSec) : []}
          onDownloadAgain={downloadAgain}
        />
      ) : (
        <PendingResult file={file} onRetry={downloadAgain} />
      )}
      <Card className="mx-screen flex-row">
        <DateFact icon={CalendarClock} label="Expires" date={result.expiresAt} />
        <View className="w-px bg-outline" />
        <DateFact icon={ShieldCheck} label="Consented" date={project.consentAt} />
      </Card>
    </Screen>
  );
}
