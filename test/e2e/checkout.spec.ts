import {httpGateway} from '../../server/src/payments/httpGateway';
import {connectGateway} from '../support/checkout';
import {startGateway} from '../support/gateway';
