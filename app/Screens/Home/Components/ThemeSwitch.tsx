import { commonStyles } from '@Components/commonStyles';
import { Icon } from '@Components/Icon';
import { Row } from '@Components/Stack';
import { Touchable } from '@Components/Touchable';
import { RADIUS } from '@Constants/layout';
import { useTheme, useTranslate } from '@Contexts/contexts';
import { useIsDarkSelected } from '@Hooks/useIsDarkSelected';
import { useRunAction } from '@Hooks/useRunAction';
import { updateSettings } from '@UseCases/Settings/updateSettings';
import { StyleSheet, View } from 'react-native';

export function ThemeSwitch() {
  const t = useTranslate();
  const { colors } = useTheme();
  const isDark = useIsDarkSelected();
  const runAction = useRunAction();
  const selectedStyle = { backgroundColor: colors.background };
  return (
    <Touchable
      role="switch"
      aria-label={t('home.darkTheme')}
      aria-checked={isDark}
      style={commonStyles.touchTarget}
      onPress={() =>
        runAction((context) => updateSettings(context, { theme: isDark ? 'light' : 'dark' }))
      }
    >
      <Row gap={0} style={[styles.track, { backgroundColor: colors.field }]}>
        <View style={[styles.option, commonStyles.centered, isDark && selectedStyle]}>
          <Icon name="moon" size={15} />
        </View>
        <View style={[styles.option, commonStyles.centered, !isDark && selectedStyle]}>
          <Icon name="sunny" size={16} />
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3, borderRadius: RADIUS.pill },
  option: { width: 30, height: 30, borderRadius: RADIUS.pill },
});
