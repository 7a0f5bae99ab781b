import { Button, IconButton } from '@Components/Button';
import { TextField } from '@Components/Fields/TextField';
import { ChoiceSheet, Sheet } from '@Components/Sheet';
import { useCurrentSheet, useOpenSheet, useTranslate } from '@Contexts/contexts';
import { captionInputSchema, MAX_CAPTION_LENGTH, type VisionCard } from '@Domain/Vision/visionCard';
import { useSubmitSheet } from '@Hooks/useSubmitSheet';
import { useValidatedForm } from '@Hooks/useValidatedForm';
import type { AppContext } from '@UseCases/context';
import { deleteVisionCard, setCardCaption } from '@UseCases/Vision/visionCards';
import { useWindowDimensions, View } from 'react-native';

import { CardImage } from './Components/CardImage';

export function VisionCardSheet({ card }: { card: VisionCard }) {
  const t = useTranslate();
  const openSheet = useOpenSheet();
  const { closeSheet } = useCurrentSheet();
  const { height } = useWindowDimensions();
  const form = useValidatedForm(captionInputSchema, { caption: card.caption });
  const saveCaption = useSubmitSheet(form, (context, { caption }) =>
    setCardCaption(context, card, caption),
  );

  function removeCard(context: AppContext) {
    deleteVisionCard(context, card);
    closeSheet();
  }

  const confirmation = (
    <ChoiceSheet
      title={t('vision.deleteTitle')}
      message={t('vision.deleteMessage')}
      choices={[{ label: t('common.delete'), variant: 'danger', onPress: removeCard }]}
    />
  );
  return (
    <Sheet
      title={t('vision.card')}
      titleColor="pink"
      hasUnsavedChanges={form.isDirty}
      headerActions={
        <IconButton
          icon="trash-outline"
          color="red"
          label={t('vision.delete')}
          onPress={() => openSheet(confirmation)}
        />
      }
      footer={<Button variant="pink" label={t('common.save')} onPress={saveCaption} />}
    >
      <TextField
        isLabelInline
        label={t('vision.caption')}
        returnKeyType="done"
        suffix={`${form.values.caption.length} / ${MAX_CAPTION_LENGTH}`}
        {...form.bindField('caption')}
      />
      <View style={{ height: height * 0.45 }}>
        <CardImage imageName={card.imageUri} resizeMode="contain" />
      </View>
    </Sheet>
  );
}
