import type { Category } from '@Constants/categories';
import { GAP } from '@Constants/layout';
import { useIsNarrow } from '@Hooks/useContentWidth';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Action, Button } from './Button';
import { commonStyles } from './commonStyles';
import { Illustration } from './Illustration';
import { Column } from './Stack';
import { Text } from './Text';

interface IntroductionProps {
  category: Category;
  title: string;
  message: string;
}

/** An illustrated heading for a screen that introduces a feature. */
export function Introduction({ category, title, message }: IntroductionProps) {
  const isNarrow = useIsNarrow();
  return (
    <Column gap={6} style={[styles.introduction, !isNarrow && styles.padded]}>
      <Illustration category={category} scale={isNarrow ? 0.75 : 1.25} />
      <Text role="heading" preset="heading" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="secondary" isCentered>
        {message}
      </Text>
    </Column>
  );
}

/** Fills the remaining space, says why it is empty and offers the next step. */
export function EmptyState({
  action,
  children,
  ...introduction
}: PropsWithChildren<IntroductionProps & { action?: Action }>) {
  return (
    <Column align="center" justify="center" gap={4} style={commonStyles.grow}>
      <Introduction {...introduction} />
      {action && (
        <View style={styles.action}>
          <Button {...action} variant={introduction.category.tone} />
        </View>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  introduction: { alignSelf: 'stretch', paddingBottom: 4 },
  padded: { paddingHorizontal: 8, paddingTop: GAP, paddingBottom: GAP },
  title: { marginTop: 8 },
  action: { width: '100%', maxWidth: 288, marginTop: 8 },
});
