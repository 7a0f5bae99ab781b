import { GAP, MIN_TOUCH_SIZE } from '@Constants/layout';
import { StyleSheet } from 'react-native';

import type { Action } from './Button';
import { commonStyles } from './commonStyles';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SectionHeader({ title, action }: { title: string; action?: Action }) {
  return (
    <Row style={styles.header}>
      <Text role="heading" preset="headline" style={commonStyles.fill}>
        {title}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={commonStyles.touchTarget}>
          <Text color="link">{action.label}</Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The action's touch target overlaps the surrounding gaps instead of adding to them.
  header: { minHeight: MIN_TOUCH_SIZE, marginTop: -9, marginBottom: -GAP },
});
