import {CommonActions, useNavigation, useRoute} from '@react-navigation/native';
import {night as nightSchema} from '@ropeline/core/contract/fields';
import {z} from 'zod';
import {useTonight} from '../store/clock';

const withNight = z.object({night: nightSchema});

/** The screen's `night` parameter. Without a valid one, it is `usual`, or follows tonight. */
export const useNightParam = (usual?: string) => {
  const navigation = useNavigation();
  const {params} = useRoute();
  const tonight = useTonight();
  const fallback = usual ?? tonight;
  const setNight = (night: string) =>
    navigation.dispatch(
      CommonActions.setParams({night: night === fallback ? undefined : night}),
    );
  return [
    withNight.safeParse(params).data?.night ?? fallback,
    setNight,
  ] as const;
};
