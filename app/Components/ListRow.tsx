import type { Category } from '@Constants/categories';
import { GAP } from '@Constants/layout';
import type { ColorName } from '@Constants/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStyles } from './commonStyles';
import { Icon, IconBadge } from './Icon';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  category?: Category;
  /** Text at the end of the row. */
  value?: string;
  valueColor?: ColorName;
  /** A mark at the end of the row, inside its button. */
  badge?: ReactNode;
  /** A control at the end. It replaces the chevron and is not part of the row's button. */
  trailing?: ReactNode;
  isStruck?: boolean;
  onPress?: () => unknown;
}

export function ListRow({
  title,
  subtitle,
  subtitleColor = 'secondary',
  category,
  value,
  valueColor = 'secondary',
  badge,
  trailing,
  isStruck,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {category && <IconBadge category={category} />}
      <View style={commonStyles.fill}>
        <Text
          preset="label"
          color={isStruck ? 'secondary' : 'text'}
          style={isStruck && commonStyles.struck}
        >
          {title}
        </Text>
        {subtitle ? <Caption color={subtitleColor}>{subtitle}</Caption> : null}
      </View>
      {value !== undefined && (
        <Text color={valueColor} style={styles.value}>
          {value}
        </Text>
      )}
      {badge}
      {onPress && !trailing && <Icon name="chevron-forward" size={18} color="secondary" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: GAP },
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingVertical: 6,
  },
  value: { maxWidth: '45%', textAlign: 'right' },
});
