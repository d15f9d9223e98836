import { MAX_DESCRIPTION_LENGTH } from '@calorie-balance/contracts/estimates';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { PromptInput } from '../../components/ai/prompt-input';
import type { PhotoSource } from '../../services/photo-picker';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { RADIUS, SPACING } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';

interface SubjectEditorProps {
  description: string;
  photoBase64: string | undefined;
  onChange: (description: string, photoBase64: string | undefined) => void;
  onSubmit: () => void;
  onPickPhoto: (source: PhotoSource) => void;
  /** Rendered after the photo buttons. */
  trailing: ReactNode;
}

export function SubjectEditor({
  description,
  photoBase64,
  onChange,
  onSubmit,
  onPickPhoto,
  trailing,
}: SubjectEditorProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <>
      <Row
        gap="sm"
        align={isLargeText ? 'center' : 'flex-start'}
        justify="space-between"
        canWrap={isLargeText}
      >
        <Column flex={1} style={isLargeText && styles.fullWidth}>
          <PromptInput
            label={t('ai.meal.description')}
            placeholder={t(photoBase64 === undefined ? 'ai.meal.description' : 'ai.meal.photoDescription')}
            maxLength={MAX_DESCRIPTION_LENGTH}
            value={description}
            onChangeText={(text) => onChange(text, photoBase64)}
            enterKeyHint="go"
            onSubmitEditing={onSubmit}
          />
        </Column>
        <Row style={styles.photoButtons}>
          <IconButton icon={Camera} label={t('ai.meal.takePhoto')} onPress={() => onPickPhoto('camera')} />
          <IconButton
            icon={ImageIcon}
            label={t('ai.meal.choosePhoto')}
            onPress={() => onPickPhoto('library')}
          />
        </Row>
        {trailing}
      </Row>
      {photoBase64 !== undefined && (
        <View>
          <Image
            accessible
            accessibilityLabel={t('ai.meal.photo')}
            accessibilityIgnoresInvertColors
            source={{ uri: `data:image/jpeg;base64,${photoBase64}` }}
            style={styles.photo}
          />
          <View style={styles.removeButton}>
            <IconButton
              icon={X}
              label={t('ai.meal.removePhoto')}
              size={32}
              onPress={() => onChange(description, undefined)}
            />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fullWidth: { minWidth: '100%' },
  photoButtons: { gap: 6, paddingTop: 3.5 },
  photo: { width: '100%', height: 184, borderRadius: RADIUS.card },
  removeButton: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
