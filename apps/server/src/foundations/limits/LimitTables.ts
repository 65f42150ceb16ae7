declare module '../db/Tables' {
  interface Tables {
    rate_limits: { key_hash: string; used: number; resets_at: number };
  }
}

export {};
