import { Icon } from '@Components/Icon';
import { Column } from '@Components/Stack';
import { Caption } from '@Components/Text';
import { RADIUS } from '@Constants/layout';
import { useAppContext, useTheme, useTranslate } from '@Contexts/contexts';
import { findImageUri } from '@UseCases/Vision/visionCards';
import { Image, StyleSheet } from 'react-native';

/** Fills its parent, with a blurred copy around a contained photo. A missing file shows a placeholder. */
export function CardImage({
  imageName,
  resizeMode,
}: {
  imageName: string;
  resizeMode: 'cover' | 'contain';
}) {
  const t = useTranslate();
  const { colors } = useTheme();
  const uri = findImageUri(useAppContext(), imageName);
  return (
    <Column
      fill
      gap={4}
      align="center"
      justify="center"
      style={[styles.frame, { backgroundColor: colors.card }]}
    >
      {uri === null ? (
        <>
          <Icon name="image-outline" size={32} color="secondary" />
          <Caption isCentered>{t('vision.missing')}</Caption>
        </>
      ) : (
        <>
          {resizeMode === 'contain' && (
            <Image
              aria-hidden
              source={{ uri }}
              blurRadius={30}
              resizeMethod="resize"
              style={StyleSheet.absoluteFill}
            />
          )}
          <Image
            aria-hidden
            source={{ uri }}
            resizeMode={resizeMode}
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
          />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.card, overflow: 'hidden', pointerEvents: 'none' },
});
