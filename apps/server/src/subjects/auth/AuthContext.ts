import type { Context } from '../../foundations/Context';
import type { Argon2 } from './passwords/Argon2';
import type { BackgroundTasks } from '../../foundations/http/BackgroundTasks';
import type { AccountMail } from './mail/AccountMail';
import type { PasswordChecks } from './passwords/PasswordChecks';
import type { Providers } from './providers/Providers';

export interface AuthContext extends Context {
  argon2: Argon2;
  passwords: PasswordChecks;
  providers: Providers;
  mail: AccountMail;
  background: BackgroundTasks;
}
