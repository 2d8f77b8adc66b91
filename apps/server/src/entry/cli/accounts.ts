import { Email, text, type Activation } from '@attendance/contract';
import { z } from 'zod';
import { findAccount } from '../../organisation/accounts/queries';
import { resetAccess } from '../../organisation/accounts/sessions';
import { audit } from '../../organisation/audit/audit';
import { foundCompany, type Founding } from '../../workflows/founding/founding';
import { applyDueChanges } from '../../workflows/people/standing';
import { parseInput } from '../http/input';
import { withStorage } from './settings';

interface Options {
  data: string;
  json?: boolean;
}

function print(
  { activationCode }: Activation,
  email: string,
  json?: boolean,
): void {
  console.log(
    json
      ? JSON.stringify({ activationCode })
      : `Activation code for ${email}: ${activationCode}\nIt works once, within 14 days, in the back office or the phone app.`,
  );
}

export async function init(options: Options & Founding): Promise<void> {
  const founding = parseInput(
    z.object({ company: text(200), name: text(200), email: Email }),
    options,
  );
  const activation = await withStorage(
    options.data,
    { create: true },
    ({ db }) => foundCompany(db, founding),
  );
  print(activation, founding.email, options.json);
}

export async function resetAccessOf(
  options: Options & { email: string },
): Promise<void> {
  const { email } = parseInput(z.object({ email: Email }), options);
  const activation = await withStorage(options.data, {}, async ({ db }) => {
    await applyDueChanges(db);
    const account = await findAccount(db.read, 'email', email);
    if (account?.status !== 'active')
      throw new Error(`No active employee has the email ${email}.`);
    const { companyId, employeeId: id } = account;
    return db.write({ companyId }, async tx => {
      await audit(tx, { companyId, id: null }, 'employee.reset_access', id);
      return resetAccess(tx, { id, companyId });
    });
  });
  print(activation, email, options.json);
}
