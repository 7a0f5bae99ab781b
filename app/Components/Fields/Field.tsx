import { commonStyles } from '@Components/commonStyles';
import { Icon } from '@Components/Icon';
import { Column, Row } from '@Components/Stack';
import { Caption } from '@Components/Text';
import { CONTROL_HEIGHT, RADIUS } from '@Constants/layout';
import { useAnnouncement } from '@Hooks/useAnnouncement';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

interface FieldFrameProps extends PropsWithChildren {
  label?: string;
  error?: string;
  fill?: boolean;
}

/** Puts a label above a control and its error below. */
export function Field({ label, error, fill, children }: FieldFrameProps) {
  return (
    <Column gap={6} fill={fill}>
      {label && <Caption>{label}</Caption>}
      {children}
      <FieldError message={error} />
    </Column>
  );
}

export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap={5} align="flex-start">
      <Icon name="alert-circle" size={16} color="red" />
      <Caption role="alert" color="red" style={commonStyles.shrink}>
        {message}
      </Caption>
    </Row>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
  },
});
