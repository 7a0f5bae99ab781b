import type { ToneName } from '@Constants/theme';
import { useTheme } from '@Contexts/contexts';
import { useOptimisticValue } from '@Hooks/useOptimisticValue';
import { StyleSheet, View } from 'react-native';

import { commonStyles } from './commonStyles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckButtonProps {
  label: string;
  isChecked: boolean;
  tone: ToneName;
  onChange: (isChecked: boolean) => unknown;
}

export function CheckButton({ label, isChecked, tone, onChange }: CheckButtonProps) {
  const [showsCheck, changeCheck] = useOptimisticValue(isChecked);
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={showsCheck}
      onPress={() => changeCheck(!showsCheck, () => onChange(!showsCheck))}
      style={commonStyles.touchTarget}
    >
      <CheckMark isChecked={showsCheck} tone={tone} />
    </Touchable>
  );
}

export function CheckMark({ isChecked, tone }: Pick<CheckButtonProps, 'isChecked' | 'tone'>) {
  const { fill, text } = useTheme().tones[tone];
  return (
    <View
      style={[
        styles.circle,
        commonStyles.centered,
        isChecked ? { borderColor: fill, backgroundColor: fill } : { borderColor: text },
      ]}
    >
      {isChecked && <Icon name="checkmark" size={17} color="onTone" />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { width: 24, height: 24, borderRadius: 12, borderWidth: 1.5 },
});
