import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { confirmDiscard } from '@/components/ui/confirm';
import { useDevice } from '@/contexts/DeviceContext';

/** Asks before a screen with unsaved text is left. Call the result once the text is saved. */
export function useLeaveGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const { askBeforeClosing } = useDevice();
  const allowed = useRef(false);

  useEffect(() => {
    if (!isDirty) return;
    allowed.current = false;
    return askBeforeClosing?.();
  }, [isDirty, askBeforeClosing]);

  usePreventRemove(isDirty, async ({ data }) => {
    if (await (allowed.current || confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    allowed.current = true;
  };
}
