import type { Context } from '../Context';
import type { Argon2 } from './Argon2';
import type { Errands } from './Errands';
import type { AccountMail } from './mail/AccountMail';
import type { PasswordChecks } from './PasswordChecks';
import type { Providers } from './providers/Providers';

export interface AuthContext extends Context {
  argon2: Argon2;
  passwords: PasswordChecks;
  providers: Providers;
  mail: AccountMail;
  errands: Errands;
}
