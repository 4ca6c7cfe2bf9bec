import {accountRoutes} from '@ropeline/core/contract/accounts';
import {addEndpoints, mutation} from './api';

export const {
  useSignUpMutation,
  useResetPasswordMutation,
  useRenameUserMutation,
  useChangePasswordMutation,
} = addEndpoints(build => ({
  signUp: mutation(build, accountRoutes.signUp),
  resetPassword: mutation(build, accountRoutes.reset),
  renameUser: mutation(build, accountRoutes.rename),
  changePassword: mutation(build, accountRoutes.changePassword),
}));
