import type { Account, Entitlement, EntitlementState } from '@whozit/api-client';

import { YEARLY_PRODUCT_ID } from '../billing/dev-receipt';
import { buildEntitlement } from './records';
import { authenticate, HttpError, type RouteRequest, type Routes, type ServerState } from './route';

export function createAccountRoutes(state: ServerState): Routes {
  return {
    'GET /account'({ token }): Account {
      const { user, entitlement } = authenticate(state, token);
      return { user, entitlement };
    },

    'POST /entitlements/verify'({ token, body }: RouteRequest<{ receipt: string }>): Entitlement {
      const account = authenticate(state, token);
      const [prefix, , productId, entitlementState] = body.receipt.split(':');
      if (prefix !== 'dev') throw new HttpError(400, 'receipt_invalid');
      account.entitlement = {
        ...buildEntitlement(
          entitlementState as EntitlementState,
          account.entitlement.allowanceUsed,
        ),
        plan: productId === YEARLY_PRODUCT_ID ? 'yearly' : 'monthly',
      };
      return account.entitlement;
    },
  };
}
