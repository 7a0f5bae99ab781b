import { BusyButton } from '@Components/BusyButton';
import { EmptyState } from '@Components/EmptyState';
import { Screen } from '@Components/Screen';
import { Caption } from '@Components/Text';
import { CATEGORIES } from '@Constants/categories';
import { useOpenSheet, useTranslate } from '@Contexts/contexts';
import { useQuery } from '@Hooks/useQuery';
import type { AppContext } from '@UseCases/context';
import { addVisionCard, listVisionCards } from '@UseCases/Vision/visionCards';

import { CardGrid } from './Components/CardGrid';
import { VisionCardSheet } from './VisionCardSheet';

export function VisionBoardScreen() {
  const t = useTranslate();
  const openSheet = useOpenSheet();
  const cards = useQuery(listVisionCards);

  async function pickPhoto(context: AppContext) {
    const card = await addVisionCard(context);
    if (card) openSheet(<VisionCardSheet card={card} />);
  }

  return (
    <Screen
      hasOwnScroll={cards.length > 0}
      title={t('vision.title')}
      footer={
        <>
          {cards.length > 1 && (
            <Caption preset="small" isCentered>
              {t('vision.reorderHint')}
            </Caption>
          )}
          <BusyButton variant="pink" icon="add" label={t('vision.add')} onPress={pickPhoto} />
        </>
      }
    >
      {cards.length === 0 ? (
        <EmptyState
          category={CATEGORIES.vision}
          title={t('vision.emptyTitle')}
          message={t('vision.emptyMessage')}
        />
      ) : (
        <CardGrid cards={cards} />
      )}
    </Screen>
  );
}
