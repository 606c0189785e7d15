import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../context/ServicesContext';

/** Returns a function that restarts the Hub's feed with the given posts first. */
export function useOpenFeed(): (firstPostIds: string[]) => void {
  const navigation = useNavigation();
  const { clock } = useServices();
  return (firstPostIds) => {
    const params = { firstPostIds, openedAt: clock.getNow().getTime() };
    navigation.navigate('Tabs', { screen: 'Hub', params }, { pop: true });
  };
}
