export interface LimitTables {
  rate_limits: { key_hash: string; used: number; resets_at: number };
}
