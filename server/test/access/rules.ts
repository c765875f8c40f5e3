const OK = 'ok';

/**
 * What each walker gets: `ok`, or a refusal's status. `rightful` names someone for whom the same call
 * finds its target, which shows that the walkers' 404s were refusals and not a wrong id.
 */
const rule = (stranger, blocked, suspended, moderator, rightful?) => ({
  gets: { stranger, blocked, suspended, moderator },
  rightful,
});

export const rules = {
  /** Needs no token. */
  open: { ...rule(OK, OK, OK, OK), signedOut: OK },
  /** Needs no token, and refuses all alike: for a wrong secret, or for want of a mail server. */
  refusing: (status) => ({ ...rule(status, status, status, status), signedOut: status }),
  /** The caller's own account, which a suspension leaves within reach. */
  account: rule(OK, OK, OK, OK),
  /** A search, which staff may make too. */
  looking: rule(OK, OK, 403, OK),
  /** The caller's own trading. */
  trading: rule(OK, OK, 403, 403),
  /** A read of something that the owner shows the public. */
  shown: rule(OK, 404, 403, OK),
  /** A step toward the owner. */
  approach: rule(OK, 404, 403, 403),
  /** Something of the owner's that only she may read or change. */
  owners: rule(404, 404, 403, 403, 'owner'),
  partners: rule(404, 404, 403, 403, 'partner'),
  /** The caller's own write, made with the owner's photo or listings. */
  borrowing: rule(422, 422, 403, 403),
  /** Between the owner and the blocked user, from before the block. */
  sharedPast: rule(404, OK, 403, 403),
  staff: rule(404, 404, 404, OK),
  /** Staff only, and left undone, since it would change what later calls find. */
  staffUntried: rule(404, 404, 404, undefined, 'moderator'),
  rule,
  OK,
};
