import { useTranslate } from '@Contexts/contexts';
import { StyleSheet } from 'react-native';

import { Caption } from './Text';

/** Belongs on every screen and sheet that shows a score or a pulse. */
export function Disclaimer() {
  const t = useTranslate();
  return (
    <Caption preset="small" isCentered style={styles.text}>
      {t('common.disclaimer')}
    </Caption>
  );
}

const styles = StyleSheet.create({ text: { marginVertical: -4 } });
