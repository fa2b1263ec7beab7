import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ReadinessSection } from '@/components/ringing/readiness-section';
import { AboutSection } from '@/components/settings/about-section';
import { AppearanceRow } from '@/components/settings/appearance-row';
import { BiometricRow } from '@/components/settings/biometric-row';
import { ProfileCard } from '@/components/settings/profile-card';
import { ServerRow } from '@/components/settings/server-row';
import { SignOutButton } from '@/components/settings/sign-out-button';
import { Screen } from '@/components/shell/screen';
import { RowGroup } from '@/components/ui/list-row';

export default function SettingsScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('tabs.settings')}>
      <ScrollView contentContainerClassName="gap-1 p-3">
        <ProfileCard />
        <ReadinessSection />
        <RowGroup title={t('settings.thisPhone')}>
          <BiometricRow />
          <AppearanceRow />
          <ServerRow />
        </RowGroup>
        <AboutSection />
        <View className="mt-3">
          <SignOutButton variant="dangerOutline" />
        </View>
      </ScrollView>
    </Screen>
  );
}
