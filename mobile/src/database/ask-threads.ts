import { desc, eq, max } from 'drizzle-orm';
import type { AskMessage, AskThread } from '../domain/ask-thread';
import { truncateName } from '../domain/limits';
import { INSERTION_ORDER, type Database } from './database';
import { askMessages, askThreads } from './schema';

export type ThreadHeader = Pick<AskThread, 'id' | 'title' | 'updatedAt'>;

/** Returns the most recently updated thread first. */
export function listThreadHeaders(database: Database): ThreadHeader[] {
  const { id, title, updatedAt } = askThreads;
  return database
    .select({ id, title, updatedAt })
    .from(askThreads)
    .orderBy(desc(updatedAt), desc(INSERTION_ORDER))
    .all();
}

export function findThread(database: Database, threadId: string): AskThread | null {
  return database.select().from(askThreads).where(eq(askThreads.id, threadId)).get() ?? null;
}

/** Returns the oldest message first. */
export function listMessages(database: Database, threadId: string): AskMessage[] {
  const { id, role, text, sources, createdAt } = askMessages;
  return database
    .select({ id, role, text, sources, createdAt })
    .from(askMessages)
    .where(eq(askMessages.threadId, threadId))
    .orderBy(askMessages.sortIndex)
    .all();
}

/** The first message creates the thread and gives it its title. */
export function appendMessage(
  database: Database,
  thread: Pick<AskThread, 'id' | 'attachedReport'>,
  message: AskMessage,
): void {
  const { createdAt } = message;
  const title = truncateName(message.text.replace(/\s+/g, ' '));
  database.transaction((transaction) => {
    transaction
      .insert(askThreads)
      .values({ ...thread, title, createdAt, updatedAt: createdAt })
      .onConflictDoUpdate({ target: askThreads.id, set: { updatedAt: createdAt } })
      .run();
    const lastMessage = transaction
      .select({ sortIndex: max(askMessages.sortIndex) })
      .from(askMessages)
      .where(eq(askMessages.threadId, thread.id))
      .get();
    const sortIndex = (lastMessage?.sortIndex ?? -1) + 1;
    transaction
      .insert(askMessages)
      .values({ ...message, threadId: thread.id, sortIndex })
      .run();
  });
}

/** The foreign key deletes the thread's messages. */
export function deleteThread(database: Database, threadId: string): void {
  database.delete(askThreads).where(eq(askThreads.id, threadId)).run();
}
