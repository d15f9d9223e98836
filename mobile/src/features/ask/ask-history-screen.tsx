import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import History from 'lucide-react-native/icons/history';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmSheet } from '../../components/confirm-sheet';
import { StackScreen } from '../../components/stack-screen';
import { deleteThread, listThreadHeaders, type ThreadHeader } from '../../database/ask-threads';
import { FREE_THREAD_COUNT } from '../../domain/ask-thread';
import { buildEntryTime } from '../../domain/entry-time';
import { useHasPlus } from '../../hooks/use-account';
import { useLocalQuery } from '../../hooks/use-local-query';
import { useLocalWrite } from '../../hooks/use-local-write';
import { useRelativeDates } from '../../hooks/use-relative-dates';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Column } from '../../ui/layout';
import { ListGroupItem, ListRow } from '../../ui/list';
import { CenteredState, StateCard } from '../../ui/state-card';
import { SPACING } from '../../ui/theme';
import { useShowToast } from '../../ui/toast';

function HiddenThreadsCard({ hiddenCount }: { hiddenCount: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.footer}>
      <StateCard
        icon={Lock}
        color="plus"
        title={t('ask.history.hiddenTitle', { count: hiddenCount })}
        message={t('ask.history.hiddenMessage', { threadCount: FREE_THREAD_COUNT })}
      >
        <Button
          label={t('ai.limit.seePlus')}
          tone="plus"
          isCompact
          onPress={() => navigation.navigate('Paywall')}
        />
      </StateCard>
    </View>
  );
}

export function AskHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeTime } = useRelativeDates();
  const runWrite = useLocalWrite();
  const showToast = useShowToast();
  const [threadToDelete, setThreadToDelete] = useState<ThreadHeader | null>(null);
  const allThreads = useLocalQuery(['askThreads'], listThreadHeaders);
  const threads = useHasPlus() ? allThreads : allThreads.slice(0, FREE_THREAD_COUNT);
  const hiddenCount = allThreads.length - threads.length;

  async function confirmDeletion(threadId: string): Promise<void> {
    const isDeleted = await runWrite(({ database }) => deleteThread(database, threadId));
    if (isDeleted) showToast({ message: t('ask.history.deleted') });
  }

  function renderThread({ item: thread, index }: { item: ThreadHeader; index: number }): ReactElement {
    return (
      <ListGroupItem isFirst={index === 0} isLast={index === threads.length - 1}>
        <ListRow
          title={thread.title}
          subtitle={formatRelativeTime(buildEntryTime(new Date(thread.updatedAt)))}
          onPress={() => navigation.navigate('Ask', { threadId: thread.id }, { pop: true })}
          control={
            <View style={styles.deleteButton}>
              <IconButton
                icon={Trash}
                label={t('ask.history.deleteThread', { title: thread.title })}
                tone="plain"
                color="textSecondary"
                onPress={() => setThreadToDelete(thread)}
              />
            </View>
          }
        />
      </ListGroupItem>
    );
  }

  return (
    <StackScreen title={t('ask.history.title')} isScrollable={threads.length === 0}>
      {threads.length === 0 ? (
        <Column justify="center" style={styles.empty}>
          <CenteredState
            icon={History}
            color="primary"
            title={t('ask.history.emptyTitle')}
            message={t('ask.history.emptyMessage')}
          >
            <Button label={t('ask.history.start')} tone="secondary" onPress={() => navigation.goBack()} />
          </CenteredState>
        </Column>
      ) : (
        <FlashList
          data={threads}
          keyExtractor={({ id }) => id}
          renderItem={renderThread}
          contentContainerStyle={styles.list}
          ListFooterComponent={hiddenCount > 0 ? <HiddenThreadsCard hiddenCount={hiddenCount} /> : null}
        />
      )}
      {threadToDelete && (
        <ConfirmSheet
          title={t('ask.history.deleteTitle')}
          message={t('ask.history.deleteMessage', { title: threadToDelete.title })}
          onConfirm={() => confirmDeletion(threadToDelete.id)}
          onClose={() => setThreadToDelete(null)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: { marginTop: SPACING.md },
  empty: { flexGrow: 0.8 },
  deleteButton: { marginRight: -SPACING.sm },
});
