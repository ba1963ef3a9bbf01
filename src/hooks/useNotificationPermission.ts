import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** Returns the permission, undefined until it has been read, and a function that requests it. */
export function useNotificationPermission(): [boolean | undefined, () => Promise<boolean>] {
  const { lifecycle, notifications } = useServices().platform;
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    const readPermission = (): void => void notifications.hasPermission().then(setIsGranted);
    readPermission();
    // The operator may return from the system's settings.
    return lifecycle.onChange(readPermission);
  }, [lifecycle, notifications]);

  const requestPermission = async (): Promise<boolean> => {
    const isNowGranted = await notifications.requestPermission();
    setIsGranted(isNowGranted);
    return isNowGranted;
  };
  return [isGranted, requestPermission];
}
