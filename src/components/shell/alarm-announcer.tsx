import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useCallingAlarms } from '@/hooks/use-calling-alarms';
import { useMe } from '@/hooks/use-shift';
import { alarmSentence } from '@/lib/alarm-text';

/** Has a screen reader speak each alarm as it starts to call for the user. */
export function AlarmAnnouncer() {
  const { t } = useTranslation();
  const myId = useMe().id;
  const calling = useCallingAlarms();
  const announcedIds = useRef(new Set<string>());

  useEffect(() => {
    const sentences = calling
      .filter((alarm) => !announcedIds.current.has(alarm.id))
      .map((alarm) => t('alarms.announcement', { sentence: alarmSentence(alarm, myId) }));
    if (sentences.length > 0) AccessibilityInfo.announceForAccessibility(sentences.join('. '));
    announcedIds.current = new Set(calling.map((alarm) => alarm.id));
  }, [calling, myId, t]);

  return null;
}
