import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SavedItem } from '../../domain/saved-items';
import { TextButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { ListGroup, SectionHeader } from '../../ui/list';
import { Text } from '../../ui/text';

const MAX_VISIBLE_COUNT = 20;

interface SuggestionListProps {
  kind: SavedItem['kind'];
  rows: ReactElement[];
  /** True if `rows` are the matches of a typed name. Without any, the list is then hidden. */
  isFiltered: boolean;
}

/** The "Quick add" section. */
export function SuggestionList({ kind, rows, isFiltered }: SuggestionListProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (rows.length === 0 && isFiltered) return null;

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
      {rows.length === 0 ? (
        <Card>
          <Text color="textSecondary" align="center">
            {t(`entry.noSuggestions.${kind}`)}
          </Text>
        </Card>
      ) : (
        <ListGroup>{rows.slice(0, MAX_VISIBLE_COUNT)}</ListGroup>
      )}
    </>
  );
}
