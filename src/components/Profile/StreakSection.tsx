import fire from '@iconify-icons/fluent-emoji-flat/fire';
import { getStreakDays, isActiveOnDate } from '@tawny/domain/progress';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useProgress } from '../../hooks/progress/useProgress';
import { useNow } from '../../hooks/useNow';
import { RADIUS, SPACE } from '../../theme';
import { formatCount } from '../../utils/text/formatCount';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Illustration } from '../Illustration';
import { Section } from '../Section';

const VISIBLE_DAY_COUNT = 7;

export function StreakSection(): ReactNode {
  const { colors } = useTheme();
  const progress = useProgress();
  const now = useNow();
  const streakDays = getStreakDays(progress, now);
  const days = eachDayOfInterval({ start: subDays(now, VISIBLE_DAY_COUNT - 1), end: now });
  return (
    <Section title="Streak">
      <Card style={styles.card}>
        <AppText variant="label">
          {streakDays > 0
            ? `${formatCount(streakDays, 'day')} in a row`
            : 'One lesson starts a streak'}
        </AppText>
        <View style={styles.week}>
          {days.map((day) => {
            const isActive = isActiveOnDate(progress, day);
            return (
              <View
                key={day.getTime()}
                accessible
                role="img"
                aria-label={`${format(day, 'EEEE')}${isActive ? ', learned' : ''}`}
                style={styles.day}
              >
                <View
                  style={[
                    styles.marker,
                    { backgroundColor: isActive ? colors.tints.orange : colors.surface },
                  ]}
                >
                  {isActive && <Illustration icon={fire} size={20} />}
                </View>
                <AppText variant="caption" tone="textSecondary">
                  {format(day, 'EEEEE')}
                </AppText>
              </View>
            );
          })}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: SPACE.xs },
  marker: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
