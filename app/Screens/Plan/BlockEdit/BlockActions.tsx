import { commonStyles } from '@Components/commonStyles';
import { Icon } from '@Components/Icon';
import { Row } from '@Components/Stack';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import type { IconName } from '@Constants/categories';
import { CONTROL_HEIGHT, RADIUS } from '@Constants/layout';
import { useCurrentSheet, useTheme, useTranslate } from '@Contexts/contexts';
import { type Block, isOpen } from '@Domain/Plan/block';
import { usePlanActions } from '@Hooks/usePlanActions';
import { useToday } from '@Hooks/useQuery';
import { type UserAction } from '@Hooks/useRunAction';
import { canFocusOn } from '@UseCases/Focus/readFocusDay';
import { duplicateBlock } from '@UseCases/Plan/copyBlock';
import { StyleSheet } from 'react-native';

/** The actions that apply to the block as it is stored. Each closes the sheet. */
export function BlockActions({ block, disabled }: { block: Block; disabled: boolean }) {
  const t = useTranslate();
  const { colors } = useTheme();
  const { closeSheetAndRun } = useCurrentSheet();
  const { announceEdit, changeBlockStatus, focusOnBlock } = usePlanActions();
  const today = useToday();
  const actions: { icon: IconName; label: string; isOffered: boolean; onPress: UserAction }[] = [
    {
      icon: 'play-outline',
      label: t('tabs.Focus'),
      isOffered: canFocusOn(block) && block.date === today,
      onPress: () => focusOnBlock(block),
    },
    {
      icon: 'checkmark',
      label: t('block.markDone'),
      isOffered: isOpen(block),
      onPress: () => changeBlockStatus(block, 'done'),
    },
    {
      icon: 'play-skip-forward-outline',
      label: t('block.skip'),
      isOffered: isOpen(block),
      onPress: () => changeBlockStatus(block, 'skipped'),
    },
    {
      icon: 'arrow-undo-outline',
      label: t('block.reopen'),
      isOffered: !isOpen(block),
      onPress: () => changeBlockStatus(block, 'open'),
    },
    {
      icon: 'copy-outline',
      label: t('block.duplicate'),
      isOffered: true,
      onPress: (context) =>
        announceEdit(t('plan.toasts.duplicated'), duplicateBlock(context, block)),
    },
  ];
  return (
    <Row gap={6}>
      {actions
        .filter(({ isOffered }) => isOffered)
        .map(({ icon, label, onPress }) => (
          <Touchable
            key={label}
            aria-label={label}
            disabled={disabled}
            style={[styles.action, commonStyles.centered, { backgroundColor: colors.card }]}
            onPress={() => closeSheetAndRun(onPress)}
          >
            <Icon name={icon} size={18} color="link" />
            <Text preset="small" isCompact>
              {label}
            </Text>
          </Touchable>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '18%',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 2,
    borderRadius: RADIUS.tile,
  },
});
