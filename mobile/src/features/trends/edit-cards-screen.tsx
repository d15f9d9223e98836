import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useFormScreen } from '../../components/forms/use-form-screen';
import { SheetScreen } from '../../components/stack-screen';
import { saveCardConfigs } from '../../database/card-configs';
import type { CardConfig } from '../../domain/card-configs';
import { useLocalWrite } from '../../hooks/use-local-write';
import { TextButton } from '../../ui/button';
import { Footnote } from '../../ui/list';
import { usePlatformControls } from '../../ui/platform-controls';
import { SPACING } from '../../ui/theme';
import { getCardHeading } from './card-headings';
import { EditCardRow } from './edit-card-row';
import { useCardConfigs } from './use-card-configs';

export function EditCardsScreen(): ReactElement {
  const { t } = useTranslation();
  const { playHaptic } = usePlatformControls();
  const runWrite = useLocalWrite();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const form = useForm({ defaultValues: { configs: useCardConfigs() } });
  const { value: configs, onChange: setConfigs } = useController({
    control: form.control,
    name: 'configs',
  }).field;
  const { submitForm, discardSheet } = useFormScreen(form, (values) =>
    runWrite(({ database }) => saveCardConfigs(database, values.configs)),
  );

  function moveCard(config: CardConfig, targetIndex: number): void {
    setConfigs(configs.filter(({ cardId }) => cardId !== config.cardId).toSpliced(targetIndex, 0, config));
    const { title } = getCardHeading(t, config.cardId);
    AccessibilityInfo.announceForAccessibility(
      t('trends.editCards.position', { title, position: targetIndex + 1, total: configs.length }),
    );
  }

  return (
    <SheetScreen
      title={t('trends.editCards.title')}
      actions={<TextButton label={t('common.done')} onPress={submitForm} />}
      isScrollable={false}
    >
      <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        <Footnote>{t('trends.editCards.hint')}</Footnote>
        <Sortable.Grid
          data={configs}
          keyExtractor={({ cardId }) => cardId}
          renderItem={({ item, index }) => (
            <EditCardRow
              config={item}
              index={index}
              cardCount={configs.length}
              onMove={(targetIndex) => moveCard(item, targetIndex)}
              onVisibilityChange={(isVisible) =>
                setConfigs(configs.toSpliced(index, 1, { ...item, isVisible }))
              }
            />
          )}
          customHandle
          overDrag="vertical"
          dragActivationDelay={0}
          enableActiveItemSnap={false}
          activeItemScale={1.02}
          inactiveItemOpacity={1}
          scrollableRef={scrollViewRef}
          onOrderChange={() => playHaptic('selection')}
          onDragEnd={({ data }) => setConfigs(data)}
        />
      </Animated.ScrollView>
      {discardSheet}
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
