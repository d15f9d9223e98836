import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDoubleTapGuard } from '../../hooks/use-double-tap-guard';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { Text } from '../../ui/text';

interface SuggestionRowProps {
  name: string;
  description: string;
  marker?: 'favorite' | 'recent';
  onSelect: () => void;
  onLog: () => void;
}

export function SuggestionRow({
  name,
  description,
  marker,
  onSelect,
  onLog,
}: SuggestionRowProps): ReactElement {
  const { t } = useTranslation();
  const logOnce = useDoubleTapGuard(onLog);
  return (
    <ListRow
      title={name}
      subtitle={
        <Row gap="xs">
          {marker === 'favorite' && <Icon icon={Star} color="fat" size={13} isFilled />}
          {marker === 'recent' && <Icon icon={Clock} color="textSecondary" size={13} />}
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
