import { useIsNarrow } from '@Hooks/useContentWidth';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStyles } from './commonStyles';
import { Row } from './Stack';
import { Caption, Text } from './Text';

interface TabHeaderProps extends PropsWithChildren {
  overline: string;
  title: string;
}

export function TabHeader({ overline, title, children }: TabHeaderProps) {
  return (
    <Row gap={8} style={[commonStyles.inset, styles.header]}>
      <View style={commonStyles.fill}>
        <Caption isCompact>{overline}</Caption>
        <Text role="heading" preset={useIsNarrow() ? 'heading' : 'title'} isCompact>
          {title}
        </Text>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 4 } });
