import { router, useFocusEffect } from 'expo-router';
import { BackHandler, Platform } from 'react-native';
import { useIsCovered } from '@/components/ui/sheet.store';
import { MORE_KEY } from '../places';

const backToMore = () => router.navigate(`/${MORE_KEY}`);

/** The `back` of a section that is a row in More. Android's button then leads there too. */
export function useBackToMore() {
  const isCovered = useIsCovered();
  useFocusEffect(() => {
    if (Platform.OS !== 'android' || isCovered) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      backToMore();
      return true;
    });
    return () => listener.remove();
  });
  return backToMore;
}
