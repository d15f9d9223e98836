import { listCardConfigs, updateCardConfig } from '../../database/card-configs';
import type { CardConfig, CardId } from '../../domain/card-configs';
import { useLocalQuery } from '../../hooks/use-local-query';
import { useLocalWrite } from '../../hooks/use-local-write';

export function useCardConfigs(): CardConfig[] {
  return useLocalQuery(['cardConfigs'], listCardConfigs);
}

export function useUpdateCardConfig(cardId: CardId): (changes: Partial<CardConfig>) => Promise<boolean> {
  const runWrite = useLocalWrite();
  return (changes) => runWrite(({ database }) => updateCardConfig(database, cardId, changes));
}
