import type { Timestamp } from '../calendar';

export interface User {
  id: string;
  displayName: string;
  email: string | null;
  providers: string[];
  createdAt: Timestamp;
}
