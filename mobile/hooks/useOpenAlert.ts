import { useNavigation } from '@react-navigation/native';
import { type Alert, riskCodeSchema } from '@rugiada/contract';

import { useBulletin } from '@/contexts/BulletinContext';

/** Returns a function that opens the screen which explains an alert. */
export function useOpenAlert(): (alert: Alert) => void {
  const navigation = useNavigation();
  const { refreshBulletin } = useBulletin();

  return ({ type, variety, date }) => {
    // The alert can be newer than the cached bulletin, which could still show a low level.
    refreshBulletin();
    const riskCode = riskCodeSchema.safeParse(type).data;
    if (riskCode) {
      navigation.navigate('RiskDetail', { code: riskCode, variety });
    } else {
      navigation.navigate('HazardDay', { date });
    }
  };
}
