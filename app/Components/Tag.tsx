import type { IconName } from '@Constants/categories';
import { RADIUS } from '@Constants/layout';
import type { ToneName } from '@Constants/theme';
import { useTheme } from '@Contexts/contexts';
import { StyleSheet } from 'react-native';

import { commonStyles } from './commonStyles';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone: ToneName;
  icon?: IconName;
}

export function Tag({ label, tone, icon }: TagProps) {
  const { tones } = useTheme();
  return (
    <Row gap={4} style={[styles.tag, { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text preset="captionStrong" color={tone} isCompact style={commonStyles.shrink}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 4, borderRadius: RADIUS.pill },
});
