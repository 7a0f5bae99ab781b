import { type ColorName, resolveColor } from '@Constants/theme';
import { useTheme, useTranslate } from '@Contexts/contexts';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Column } from './Stack';
import { Caption } from './Text';

export function Spinner({ color = 'link' }: { color?: ColorName }) {
  const t = useTranslate();
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={resolveColor(useTheme(), color)} />
  );
}

export function LoadingState({ message }: { message: string }) {
  return (
    <Column align="center" justify="center" style={styles.loading}>
      <Spinner />
      <Caption isCentered>{message}</Caption>
    </Column>
  );
}

const styles = StyleSheet.create({ loading: { flexGrow: 1, minHeight: 160 } });
