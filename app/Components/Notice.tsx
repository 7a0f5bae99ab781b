import type { Category } from '@Constants/categories';
import { GAP } from '@Constants/layout';
import { useTranslate } from '@Contexts/contexts';
import { StyleSheet, View } from 'react-native';

import { type Action, IconButton, LinkButton } from './Button';
import { Card } from './Card';
import { IconBadge } from './Icon';
import { Column, Row } from './Stack';
import { Caption, Text } from './Text';

interface NoticeProps {
  category: Category;
  title: string;
  message?: string;
  action?: Action;
  onDismiss?: () => unknown;
}

/** A card that explains a state and offers the next step. */
export function Notice({ category, title, message, action, onDismiss }: NoticeProps) {
  const t = useTranslate();
  return (
    <Card aria-live="polite" style={styles.card}>
      <Row align={message ? 'flex-start' : 'center'}>
        <IconBadge category={category} />
        <Column fill gap={2}>
          <Text preset="label" style={onDismiss && styles.dismissibleTitle}>
            {title}
          </Text>
          {message && <Caption>{message}</Caption>}
          {action && <LinkButton {...action} />}
        </Column>
        {onDismiss && (
          <View style={styles.dismiss}>
            <IconButton
              icon="close"
              color="secondary"
              label={t('common.dismiss')}
              onPress={onDismiss}
            />
          </View>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: GAP },

  dismissibleTitle: { marginRight: 26 },
  dismiss: { position: 'absolute', top: -GAP, right: -GAP },
});
