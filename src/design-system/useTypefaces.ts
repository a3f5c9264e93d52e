import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

/** True once text can be drawn, in the system font if ours did not load. */
export function useTypefaces(): boolean {
  const [loaded, error] = useFonts({
    'NotoSerifKR-Medium': require('../../assets/fonts/NotoSerifKR-Medium.ttf'),
    'NotoSansKR-Regular': require('../../assets/fonts/NotoSansKR-Regular.ttf'),
    'NotoSansKR-Medium': require('../../assets/fonts/NotoSansKR-Medium.ttf'),
    ...Ionicons.font,
  });
  return loaded || error !== null;
}
