import { getBlockCategory } from '@Constants/categories';
import { RADIUS } from '@Constants/layout';
import { useFormatter, useTheme, useTranslate } from '@Contexts/contexts';
import type { Block, BlockStatus } from '@Domain/Plan/block';
import { usePlanActions } from '@Hooks/usePlanActions';
import { getBlockTitle, getBlockViewTitle } from '@Locales/blockText';
import { joinDetails } from '@Locales/joinDetails';
import type { BlockView } from '@UseCases/Plan/describeBlocks';
import { StyleSheet, View } from 'react-native';

import { CheckButton } from './CheckButton';
import { commonStyles } from './commonStyles';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface BlockCheckButtonProps {
  view: BlockView;
  onChangeStatus: (block: Block, status: BlockStatus) => unknown;
}

export function BlockCheckButton({ view, onChangeStatus }: BlockCheckButtonProps) {
  const t = useTranslate();
  const { block } = view;
  return (
    <CheckButton
      label={t('common.markDone', { title: getBlockViewTitle(t, view) })}
      tone={getBlockCategory(block).tone}
      isChecked={block.done}
      onChange={(isDone) => onChangeStatus(block, isDone ? 'done' : 'open')}
    />
  );
}

interface BlockRowProps extends Pick<ListRowProps, 'trailing' | 'badge' | 'onPress'> {
  view: BlockView;
  /** Follows the time. */
  note?: string | null;
}

export function BlockRow({ view, note, ...rowProps }: BlockRowProps) {
  const t = useTranslate();
  const { formatInterval } = useFormatter();
  const category = getBlockCategory(view.block);
  return (
    <ListRow
      {...rowProps}
      category={category}
      title={getBlockViewTitle(t, view)}
      subtitle={joinDetails([formatInterval(view.interval), note])}
      subtitleColor={category.tone}
      isStruck={view.block.done}
    />
  );
}

/** Starts a Focus session on `block` in one tap. */
export function BlockFocusButton({ block }: { block: Block }) {
  const t = useTranslate();
  const { colors } = useTheme();
  const { focusOnBlock } = usePlanActions();
  return (
    <Touchable
      aria-label={t('focus.startOn', { title: getBlockTitle(t, block) })}
      onPress={() => focusOnBlock(block)}
      style={commonStyles.touchTarget}
    >
      <View
        style={[styles.focusButton, commonStyles.centered, { backgroundColor: colors.primary }]}
      >
        <Icon name="play" size={16} color="onPrimary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  focusButton: { width: 36, height: 36, paddingLeft: 2, borderRadius: RADIUS.pill },
});
