import type { Context } from '../Context';
import type { AccountMail } from './AccountMail';
import type { Errands } from './Errands';
import type { PasswordChecks } from './PasswordChecks';
import type { Providers } from './providers/Providers';

export interface AuthContext extends Context {
  passwords: PasswordChecks;
  providers: Providers;
  mail: AccountMail;
  errands: Errands;
}
