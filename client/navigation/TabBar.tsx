import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { Type } from '@/components/Type';
import { colors, radii, sizes, space, tint } from '@/constants/tokens';
import type { TabRoutes } from './routes';

export const TAB_BAR_HEIGHT = 68;

const ICONS: Record<keyof TabRoutes, IconName> = {
  Alarms: 'bell',
  Partner: 'heart',
  Activity: 'list',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View role="navigation" style={[styles.dock, { bottom: Math.max(insets.bottom, space.lg) }]}>
      <BlurView tint="dark" intensity={60} style={styles.bar}>
        <View role="tablist" style={styles.tabs}>
          {state.routes.map(({ key, name }, index) => {
            const selected = index === state.index;
            const tone = selected ? 'action' : 'secondary';
            return (
              <Touchable
                key={key}
                role="tab"
                aria-selected={selected}
                onPress={() => navigation.navigate(name)}
                style={[styles.tab, selected && styles.selected]}
              >
                <Icon name={ICONS[name as keyof TabRoutes]} tone={tone} size={20} />
                <Type variant="tab" tone={tone}>
                  {name}
                </Type>
              </Touchable>
            );
          })}
        </View>
      </BlurView>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
  bar: {
    height: TAB_BAR_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.bar,
    borderWidth: 1,
    borderColor: colors.border,
  },
  tabs: { flex: 1, flexDirection: 'row', padding: 6, backgroundColor: tint('inset', 0.9) },
  tab: { flex: 1, alignItems: 'center', gap: 2, borderRadius: 18 },
  selected: { backgroundColor: tint('action') },
});
