import { TODAY } from '../../dev/seeds/builders';
import { buildDefaultCardConfig, completeCardConfigs, resolveAverageRange } from './card-configs';

describe('completeCardConfigs', () => {
  it('appends the cards that are not stored', () => {
    const configs = completeCardConfigs([buildDefaultCardConfig('sleep')]);

    expect(configs.slice(0, 3).map(({ cardId }) => cardId)).toEqual(['sleep', 'balance', 'weight']);
  });

  it('drops an unknown card', () => {
    const configs = completeCardConfigs([{ ...buildDefaultCardConfig('sleep'), cardId: 'caffeine' }]);

    expect(configs.map(({ cardId }) => cardId)).not.toContain('caffeine');
  });
});

describe('resolveAverageRange', () => {
  it.each([
    ['defaults to the last 30 completed days', null, null, '2026-12-15', '2027-01-13'],
    ['ends today at the latest', '2027-02-01', '2027-02-10', TODAY, TODAY],
    ['limits the length to 3 years', '0001-01-01', '2026-12-31', '2024-01-01', '2026-12-31'],
  ])('%s', (_, rangeStartDate, rangeEndDate, startDate, endDate) => {
    const config = { ...buildDefaultCardConfig('balance'), rangeStartDate, rangeEndDate };

    expect(resolveAverageRange(config, TODAY)).toEqual({ startDate, endDate });
  });
});
