import {CommonActions, useNavigation, useRoute} from '@react-navigation/native';
import {nightRange, type NightRange} from '@ropeline/core/contract/reports';
import {presetRanges, type RangePreset} from '@ropeline/core/ranges';
import {useTonight} from '../store/clock';

/** The screen's `from` and `to` parameters, or the preset without valid ones. */
export const useRangeParams = (preset: RangePreset) => {
  const navigation = useNavigation();
  const {params} = useRoute();
  const tonight = useTonight();
  return [
    nightRange.safeParse(params).data ?? presetRanges(tonight)[preset],
    (range: NightRange) => navigation.dispatch(CommonActions.setParams(range)),
  ] as const;
};
