import { useNavigation } from '@react-navigation/native';

/** Returns a function that shows Operate from any screen. It needs a connected radio. */
export function useOpenOperate(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.navigate(
      'Main',
      { screen: 'Radio', params: { screen: 'Operate', initial: false } },
      { pop: true },
    );
}
