import type {AreaScreens} from '../../navigation/declarations';
import {NotFoundScreen} from './NotFoundScreen';

export type ProblemsParams = {NotFound: undefined};

export const problemsScreens: AreaScreens<ProblemsParams> = {
  NotFound: {
    component: NotFoundScreen,
    path: '*',
    title: 'errors.notFoundTitle',
  },
};
