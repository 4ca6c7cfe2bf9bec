import {closeOutRoutes} from '@ropeline/core/contract/closeOuts';
import {addEndpoints, mutation, query} from './api';

export const {
  useDrawersQuery,
  useSetFloatMutation,
  useAddDropMutation,
  useRemoveDropMutation,
  useSignOffMutation,
} = addEndpoints(build => ({
  drawers: query(build, closeOutRoutes.list),
  setFloat: mutation(build, closeOutRoutes.setFloat),
  addDrop: mutation(build, closeOutRoutes.addDrop),
  removeDrop: mutation(build, closeOutRoutes.removeDrop),
  signOff: mutation(build, closeOutRoutes.signOff),
}));
