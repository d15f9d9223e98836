import { screen } from '@testing-library/react-native';
import { setUpNewUser } from '../../../dev/scenarios/set-ups';
import { seedThreads } from '../../../dev/seeds/demo-threads';
import { renderAppWithAi } from '../../../test/ai-actions';
import { pressButton } from '../../../test/user-actions';
import { findThread, listMessages } from '../../database/ask-threads';

async function openHistory({ hasPlus = false } = {}) {
  const threads = Array.from({ length: 12 }, (_, index) => ({ questions: [`Question ${index + 1}?`] }));
  const app = await renderAppWithAi({
    hasPlus,
    setUpRecords(context) {
      setUpNewUser(context);
      seedThreads(context.database, 'en', threads);
    },
  });
  await pressButton('Ask');
  await pressButton('History');
  return app;
}

it('lists 10 threads on the free plan and counts the hidden ones', async () => {
  await openHistory();

  expect(await screen.findByText('2 older conversations are hidden')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Question/)).toHaveLength(10);
});

it('lists the oldest thread with Plus', async () => {
  await openHistory({ hasPlus: true });

  expect(await screen.findByText('Question 12?')).toBeOnTheScreen();
});

it('deletes a thread with its messages after confirmation', async () => {
  const { database } = await openHistory();
  await pressButton('Delete “Question 1?”');

  await pressButton('Delete');

  await screen.findByText('Conversation deleted');
  expect(findThread(database, 'thread-0')).toBeNull();
  expect(listMessages(database, 'thread-0')).toEqual([]);
});
