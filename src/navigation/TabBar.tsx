import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { AppText, MAX_BAR_TEXT_SCALE } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { t } from '@/strings';

const TABS = [
  { name: 'Convert', label: t.convert.title, icon: 'swap-horizontal' },
  { name: 'Categories', label: t.categories.title, icon: 'pricetags' },
  { name: 'History', label: t.history.title, icon: 'time' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      role="navigation"
      className="border-t border-rule bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="flex-row">
        {TABS.map(({ name, label, icon }) => {
          const selected = state.routes[state.index]?.name === name;
          const tone = selected ? 'brass' : 'inkMuted';
          return (
            <Tappable
              key={name}
              repeatable
              testID={`tab-${name.toLowerCase()}`}
              role="tab"
              aria-selected={selected}
              className="grow basis-1/3 items-center gap-0.5 py-2 web:min-w-fit web:shrink"
              onPress={() => navigation.navigate(name)}
            >
              <Icon
                name={selected ? icon : `${icon}-outline`}
                size={24}
                tone={tone}
              />
              <AppText
                variant="pill"
                tone={tone}
                maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
                className="text-center"
              >
                {label}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}
