import type { Category } from '@Constants/categories';
import { GAP } from '@Constants/layout';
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
  return (
    <Column gap={6} style={styles.introduction}>
      <Illustration category={category} />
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
          <Button {...action} />
        </View>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  introduction: { alignSelf: 'stretch', paddingHorizontal: 8, paddingVertical: GAP },
  title: { marginTop: 8 },
  action: { minWidth: 200, maxWidth: '100%' },
});
