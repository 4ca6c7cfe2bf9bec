import {CommonActions, useNavigation, useRoute} from '@react-navigation/native';
import {night as nightSchema} from '@ropeline/core/contract/fields';
import {z} from 'zod';
import {useTonight} from '../store/clock';

const withNight = z.object({night: nightSchema});

/** The screen's `night` parameter. Without a valid one, it follows tonight. */
export const useNightParam = () => {
  const navigation = useNavigation();
  const {params} = useRoute();
  const tonight = useTonight();
  const setNight = (night: string) =>
    navigation.dispatch(
      CommonActions.setParams({night: night === tonight ? undefined : night}),
    );
  return [
    withNight.safeParse(params).data?.night ?? tonight,
    setNight,
  ] as const;
};
