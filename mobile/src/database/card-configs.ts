import { completeCardConfigs, type CardConfig, type CardId } from '../domain/card-configs';
import type { Database } from './database';
import { insertRows } from './insert-rows';
import { cardConfigs } from './schema';

/** Returns every card's configuration in display order. */
export function listCardConfigs(database: Database): CardConfig[] {
  const rows = database.select().from(cardConfigs).orderBy(cardConfigs.sortIndex).all();
  return completeCardConfigs(rows.map(({ sortIndex, ...config }) => config));
}

/** Replaces all configurations. The order of `configs` becomes the display order. */
export function saveCardConfigs(database: Database, configs: readonly CardConfig[]): void {
  database.transaction((transaction) => {
    transaction.delete(cardConfigs).run();
    insertRows(
      transaction,
      cardConfigs,
      configs.map((config, sortIndex) => ({ ...config, sortIndex })),
    );
  });
}

export function updateCardConfig(database: Database, cardId: CardId, changes: Partial<CardConfig>): void {
  saveCardConfigs(
    database,
    listCardConfigs(database).map((config) =>
      config.cardId === cardId ? { ...config, ...changes } : config,
    ),
  );
}
