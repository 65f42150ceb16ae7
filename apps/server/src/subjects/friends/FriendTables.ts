export interface FriendRequestRow {
  id: string;
  requester_id: string;
  /** Set for a request by code. */
  addressee_id: string | null;
  /** Set for a request by email, whether or not anyone has the address. */
  address_hash: string | null;
  address_hint: string | null;
  /** Whom it reached when it was sent, to notify them. The sender never learns of it. */
  reached_id: string | null;
  status: 'pending' | 'declined';
  created_at: string;
}

declare module '../../foundations/db/Tables' {
  interface Tables {
    friend_codes: { user_id: string; code: string };
    friend_requests: FriendRequestRow;
    /** Two rows for each friendship, one from either side. Both go with their pair group. */
    friendships: { user_id: string; friend_id: string; group_id: string };
  }
}
