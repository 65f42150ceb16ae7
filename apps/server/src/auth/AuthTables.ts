export interface AuthTables {
  users: {
    id: string;
    email: string | null;
    password_hash: string | null;
    display_name: string;
    created_at: string;
  };
  sessions: { token_hash: string; user_id: string; expires_at: number };
}
