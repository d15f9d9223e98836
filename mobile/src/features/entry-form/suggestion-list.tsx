import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SavedItem } from '../../domain/saved-items';
import { filterSuggestions, type Suggestion } from '../../domain/suggestions';
import { useDoubleTapGuard } from '../../hooks/use-double-tap-guard';
import { TextButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { ListGroup, ListRow, SectionHeader } from '../../ui/list';
import { Text } from '../../ui/text';

const MAX_VISIBLE_COUNT = 20;

interface SuggestionRowProps {
  name: string;
  description: string;
  isFavorite: boolean;
  onSelect: () => void;
  onLog: () => void;
}

function SuggestionRow({ name, description, isFavorite, onSelect, onLog }: SuggestionRowProps): ReactElement {
  const { t } = useTranslation();
  const logOnce = useDoubleTapGuard(onLog);
  return (
    <ListRow
      title={name}
      subtitle={
        <Row gap="xs">
          {isFavorite && <Icon icon={Star} color="fat" size={13} isFilled />}
          <Text variant="label" weight="regular" color="textSecondary">
            {description}
          </Text>
        </Row>
      }
      control={
        <IconButton
          icon={Plus}
          label={t('entry.logNow', { name })}
          tone="secondary"
          size={34}
          onPress={logOnce}
        />
      }
      onPress={onSelect}
    />
  );
}

interface SuggestionListProps<Item> {
  kind: SavedItem['kind'];
  suggestions: Suggestion<Item>[];
  query: string;
  describeItem: (item: Item) => string;
  onSelect: (suggestion: Suggestion<Item>) => void;
  onLog: (suggestion: Suggestion<Item>) => void;
}

export function SuggestionList<Item extends { name: string }>({
  kind,
  suggestions,
  query,
  describeItem,
  onSelect,
  onLog,
}: SuggestionListProps<Item>): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const matches = filterSuggestions(suggestions, query).slice(0, MAX_VISIBLE_COUNT);
  if (matches.length === 0 && query !== '') return null;

  return (
    <>
      <SectionHeader
        title={t('entry.quickAdd')}
        trailing={
          <TextButton
            label={t('savedItems.title')}
            isInline
            onPress={() => navigation.navigate('SavedItems', { kind })}
          />
        }
      />
      {matches.length === 0 ? (
        <Card>
          <Text color="textSecondary" align="center">
            {t(`entry.noSuggestions.${kind}`)}
          </Text>
        </Card>
      ) : (
        <ListGroup>
          {matches.map((suggestion) => (
            <SuggestionRow
              key={suggestion.key}
              name={suggestion.item.name}
              description={describeItem(suggestion.item)}
              isFavorite={suggestion.isFavorite}
              onSelect={() => onSelect(suggestion)}
              onLog={() => onLog(suggestion)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
