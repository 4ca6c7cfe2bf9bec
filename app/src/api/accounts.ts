import {accountRoutes} from '@ropeline/core/contract/accounts';
import {api, mutation} from './api';

export const {
  useSignUpMutation,
  useResetPasswordMutation,
  useRenameUserMutation,
  useChangePasswordMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    signUp: mutation(build, accountRoutes.signUp),
    resetPassword: mutation(build, accountRoutes.reset),
    renameUser: mutation(build, accountRoutes.rename),
    changePassword: mutation(build, accountRoutes.changePassword),
  }),
});
