import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** For a step that is not on the navigation stack, where Back would otherwise close the app. */
export function useAndroidBack(goBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const watch = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => watch.remove();
  }, [goBack]);
}
