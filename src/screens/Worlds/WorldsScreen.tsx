import { getWorldOfTheDay } from '@tawny/domain/worlds';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Grid } from '../../components/Grid';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScroll } from '../../components/ScreenScroll';
import { ChoiceChips } from '../../components/Worlds/ChoiceChips';
import { useWorlds } from '../../components/Worlds/useWorlds';
import { WorldCard } from '../../components/Worlds/WorldCard';
import { WorldOfTheDayCard } from '../../components/Worlds/WorldOfTheDayCard';
import { useNow } from '../../hooks/useNow';
import { SPACE } from '../../theme';

const ALL_GROUPS = 'All';

export function WorldsScreen(): ReactNode {
  const query = useWorlds();
  const [group, setGroup] = useState(ALL_GROUPS);
  const groups = new Set(query.data?.map((world) => world.group));
  const worldOfTheDay = getWorldOfTheDay(query.data ?? [], useNow());
  return (
    <Screen>
      <ScreenHeader title="Worlds">
        <View style={styles.filter}>
          <ChoiceChips
            label="Kind of world"
            options={[ALL_GROUPS, ...groups]}
            selectedOption={group}
            onSelect={setGroup}
          />
        </View>
      </ScreenHeader>
      <QueryBoundary query={query}>
        {(worlds) => (
          <ScreenScroll key={group}>
            {group === ALL_GROUPS && <WorldOfTheDayCard isBanner />}
            <Grid minColumnWidth={150} maxColumnCount={4}>
              {worlds
                .filter((world) => group === ALL_GROUPS || world.group === group)
                .map((world) => (
                  <WorldCard
                    key={world.id}
                    world={world}
                    isWorldOfTheDay={world === worldOfTheDay}
                  />
                ))}
            </Grid>
          </ScreenScroll>
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
