import {paymentRoutes} from '@ropeline/core/contract/payments';
import {addEndpoints, mutation, query} from './api';

export const {
  usePaymentOptionsQuery,
  useConnectGatewayMutation,
  useDisconnectGatewayMutation,
  useRefreshReadersMutation,
  useSetOwnTerminalMutation,
} = addEndpoints(build => ({
  paymentOptions: query(build, paymentRoutes.options),
  connectGateway: mutation(build, paymentRoutes.connectGateway),
  disconnectGateway: mutation(build, paymentRoutes.disconnectGateway),
  refreshReaders: mutation(build, paymentRoutes.refreshReaders),
  setOwnTerminal: mutation(build, paymentRoutes.setOwnTerminal),
}));
