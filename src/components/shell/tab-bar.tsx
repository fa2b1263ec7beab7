import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';

import { CountBadge } from '@/components/ui/count-badge';
import { Icon } from '@/components/ui/icon';
import { MessageCircle, Settings, Siren, Users } from '@/components/ui/icons';
import { BAR_TEXT_SCALE, Text } from '@/components/ui/text';
import { useCallingAlarms } from '@/hooks/use-calling-alarms';
import { useChat } from '@/hooks/use-stores';
import { spoken } from '@/lib/words';
import { countUnread } from '@/stores/chat-store';

// VoiceOver has no trait for a tab, and would read one as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const waiting = useCallingAlarms().length;
  const unread = useChat(countUnread);

  const tabs = [
    { route: 'index', icon: Siren, label: t('tabs.alarms'), count: waiting, isUrgent: true },
    { route: 'messages', icon: MessageCircle, label: t('tabs.messages'), count: unread },
    { route: 'directory', icon: Users, label: t('tabs.directory'), count: 0 },
    { route: 'settings', icon: Settings, label: t('tabs.settings'), count: 0 },
  ];

  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      {tabs.map(({ route, icon, label, count, isUrgent }) => {
        const isSelected = state.routes[state.index]?.name === route;
        const countText = count > 0 && t(isUrgent ? 'tabs.waiting' : 'tabs.unread', { count });
        return (
          <Pressable
            key={route}
            role={TAB_ROLE}
            aria-selected={isSelected}
            aria-label={spoken(label, countText)}
            onPress={() => navigation.navigate(route)}
            className="min-h-14 flex-1 items-center gap-0.5 py-2 active:opacity-60"
          >
            <View
              className={`h-8 w-16 items-center justify-center rounded-full ${isSelected ? 'bg-line' : 'bg-card'}`}
            >
              <Icon as={icon} size={23} color={isSelected ? 'ink' : 'muted'} />
              <View className="absolute -top-1 left-9">
                <CountBadge count={count} isUrgent={isUrgent} />
              </View>
            </View>
            <Text
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
              className={`text-xs ${isSelected ? 'font-bold' : 'font-medium text-muted'}`}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
