export const claimsApi = {};

export interface ClaimEvents {
  'claim.updated': { id: string; status: string };
}
