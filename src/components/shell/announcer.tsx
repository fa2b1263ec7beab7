import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { useCallingAlarms } from '@/hooks/use-calling-alarms';
import { useMe } from '@/hooks/use-shift';
import { useFacility, useLink } from '@/hooks/use-stores';
import { alarmSentence } from '@/lib/alarm-text';

/** Has a screen reader speak each alarm as it starts to call, and each loss of alarms. */
export function Announcer() {
  const { t } = useTranslation();
  const myId = useMe().id;
  const calling = useCallingAlarms();
  const announcedIds = useRef(new Set<string>());

  useAnnouncement(useLink((link) => link.status === 'lost') && t('banners.disconnected'));
  useAnnouncement(
    useFacility((facility) => !facility.callSystemOnline) && t('banners.callSystemSilent'),
  );

  useEffect(() => {
    const sentences = calling
      .filter((alarm) => !announcedIds.current.has(alarm.id))
      .map((alarm) => t('alarms.announcement', { sentence: alarmSentence(alarm, myId) }));
    if (sentences.length > 0) {
      AccessibilityInfo.announceForAccessibilityWithOptions(sentences.join('. '), {
        priority: 'high',
      });
    }
    announcedIds.current = new Set(calling.map((alarm) => alarm.id));
  }, [calling, myId, t]);

  return null;
}
