import { commonStyles } from '@Components/commonStyles';
import { Icon } from '@Components/Icon';
import { Row } from '@Components/Stack';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { ADD_BUTTON_RISE, MIN_TOUCH_SIZE, RADIUS, TAB_BAR_HEIGHT } from '@Constants/layout';
import { useOpenSheet, useTheme, useTranslate } from '@Contexts/contexts';
import { waitForPaint } from '@Hooks/waitForPaint';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';

import { AddSheet } from './AddSheet';
import { FocusIndicator } from './FocusIndicator';
import type { TabParams } from './routeParams';
import { useIdlePreload } from './useIdlePreload';

const ADD_BUTTON_SIZE = 56;
const NOTCH_WIDTH = 84;
/** Room above the bar for the "+" button and the Focus indicator, which get touches only inside it. */
const CLEARANCE = MIN_TOUCH_SIZE + 6;
const TAB_ICONS = { Home: 'home', Plan: 'calendar', Focus: 'timer', More: 'grid' } as const;

function createBarPath(width: number, height: number): string {
  const center = width / 2;
  const radius = RADIUS.sheet;
  return [
    `M0 ${height}V${radius}Q0 0 ${radius} 0H${center - 58}`,
    `C${center - 30} 0 ${center - 38} 39 ${center} 39`,
    `C${center + 38} 39 ${center + 30} 0 ${center + 58} 0`,
    `H${width - radius}Q${width} 0 ${width} ${radius}V${height}Z`,
  ].join('');
}

interface TabButtonProps {
  name: keyof TabParams;
  isSelected: boolean;
  onSelect: (name: keyof TabParams) => void;
}

function TabButton({ name, isSelected, onSelect }: TabButtonProps) {
  const t = useTranslate();
  const { tones } = useTheme();
  const color = isSelected ? 'onPrimary' : 'tabInactive';
  const label = t(`tabs.${name}`);
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
      style={styles.tab}
    >
      {isSelected && <View style={[styles.indicator, { backgroundColor: tones.indigo.fill }]} />}
      <Icon
        name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        size={23}
        color={color}
      />
      <Text preset="small" color={color} isCompact>
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const t = useTranslate();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const openSheet = useOpenSheet();
  useIdlePreload(navigation);
  const [pendingName, setPendingName] = useState<keyof TabParams | null>(null);
  const selectedName = pendingName ?? state.routeNames[state.index];
  const height = TAB_BAR_HEIGHT + insets.bottom;

  /** The bar marks the tab one frame before its screen is drawn. */
  async function selectTab(name: keyof TabParams) {
    setPendingName(name);
    await waitForPaint();
    navigation.navigate(name);
    setPendingName(null);
  }
  return (
    <View style={[styles.container, { height: height + CLEARANCE }]}>
      <Svg width={width} height={height} style={styles.bar}>
        <Rect
          x={RADIUS.sheet}
          width={width - 2 * RADIUS.sheet}
          height={height}
          fill={colors.background}
        />
        <Path d={createBarPath(width, height)} fill={colors.tabBar} />
      </Svg>
      <Row role="tablist" gap={0} align="flex-start" style={[styles.bar, { width, height }]}>
        <TabButton name="Home" isSelected={selectedName === 'Home'} onSelect={selectTab} />
        <TabButton name="Plan" isSelected={selectedName === 'Plan'} onSelect={selectTab} />
        <View style={styles.notch} />
        <TabButton name="Focus" isSelected={selectedName === 'Focus'} onSelect={selectTab} />
        <TabButton name="More" isSelected={selectedName === 'More'} onSelect={selectTab} />
      </Row>
      <Touchable
        aria-label={t('add.title')}
        onPress={() => openSheet(<AddSheet />)}
        style={[
          styles.addButton,
          commonStyles.centered,
          { backgroundColor: colors.primary, boxShadow: `0 2px 16px ${colors.primaryGlow}` },
        ]}
      >
        <Icon name="add" size={30} color="onPrimary" />
      </Touchable>
      {selectedName !== 'Focus' && <FocusIndicator onPress={() => selectTab('Focus')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  bar: { position: 'absolute', bottom: 0 },
  tab: {
    flex: 1,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: 4,
  },
  indicator: {
    position: 'absolute',
    top: 0,
    width: 32,
    height: 4,
    borderBottomLeftRadius: 4,
    borderBottomRightRadius: 4,
  },
  notch: { width: NOTCH_WIDTH },
  addButton: {
    position: 'absolute',
    alignSelf: 'center',
    top: CLEARANCE - ADD_BUTTON_RISE,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: RADIUS.pill,
  },
});
