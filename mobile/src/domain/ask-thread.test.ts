import type { ChatMessage } from '@calorie-balance/contracts/answers';
import { buildChatHistory } from './ask-thread';

function buildAlternatingMessages(length: number): ChatMessage[] {
  return Array.from({ length }, (_, index) => ({
    role: index % 2 === 0 ? 'user' : 'assistant',
    text: `Message ${index}`,
  }));
}

it('keeps the last 21 messages of a long thread', () => {
  const history = buildChatHistory(buildAlternatingMessages(101));

  expect(history).toHaveLength(21);
  expect(history.at(-1)?.text).toBe('Message 100');
});

it('starts with a question when an unanswered one shifts the window', () => {
  const history = buildChatHistory([...buildAlternatingMessages(21), { role: 'user', text: 'Again' }]);

  expect(history[0]).toEqual({ role: 'user', text: 'Message 2' });
});

it('truncates a message to 4,000 UTF-16 units without splitting a character', () => {
  const history = buildChatHistory([{ role: 'user', text: `${'あ'.repeat(3999)}𠮷野家` }]);

  expect(history).toEqual([{ role: 'user', text: 'あ'.repeat(3999) }]);
});
