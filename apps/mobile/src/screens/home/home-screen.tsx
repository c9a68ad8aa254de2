import type { Project } from '@whozit/api-client';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { FlatList, RefreshControl, View, type ListRenderItemInfo } from 'react-native';
import { useStore } from 'zustand';

import { AllowanceCard } from '@/components/allowance-card';
import { Banner } from '@/components/ui/banner';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { Wordmark } from '@/components/wordmark';
import { refreshUserData } from '@/stores/app-lifecycle';
import { useIsOnline, useStores } from '@/stores/context';
import { colors } from '@/theme/tokens';

import { ProjectListPlaceholder } from './project-list-placeholder';
import { ProjectRow } from './project-row';

/** In screen heights. It bounds the mounted rows, and so the thumbnail downloads. */
const RENDER_WINDOW_SIZE = 7;

function renderRow({ item }: ListRenderItemInfo<Project>) {
  return <ProjectRow project={item} />;
}

export function HomeScreen() {
  const stores = useStores();
  const { projects, isLoaded, hasLoadError } = useStore(stores.projects);
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const hasRows = projects.length > 0;

  async function refreshList() {
    setIsRefreshing(true);
    await refreshUserData(stores);
    setIsRefreshing(false);
  }

  const listHeader = (
    <View className="gap-3">
      <OfflineBanner message="Your list may be out of date. Creating and downloading need a connection." />
      {isOnline && hasLoadError && isLoaded && (
        <Banner
          tone="danger"
          message="We couldn’t refresh your videos."
          action={{ label: 'Try again', onPress: refreshList }}
        />
      )}
      <AllowanceCard />
      {hasRows && (
        <View className="flex-row flex-wrap items-center gap-x-1.5 pt-2">
          <Text role="heading" variant="headline" className="grow">
            Your videos
          </Text>
          <Lock size={13} color={colors.secondary} />
          <Text variant="caption" tone="secondary">
            Only you
          </Text>
        </View>
      )}
    </View>
  );

  return (
    <Screen
      hasTabBar
      scrollable={false}
      padded={false}
      header={
        <View className="px-screen py-3">
          <Wordmark />
        </View>
      }
    >
      <FlatList
        data={projects}
        renderItem={renderRow}
        windowSize={RENDER_WINDOW_SIZE}
        contentContainerClassName="grow gap-2.5 px-screen pb-4 pt-1"
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <ProjectListPlaceholder isRetrying={isRefreshing} onRetry={refreshList} />
        }
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshList}
            tintColor={colors.secondary}
            colors={[colors.accent]}
            progressBackgroundColor={colors.raised}
          />
        }
      />
    </Screen>
  );
}
