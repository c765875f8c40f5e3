CREATE FUNCTION guard_case_log() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'UPDATE' AND current_setting('market.redacting', true) = 'on' THEN
    RETURN NULL;
  END IF;
  RAISE EXCEPTION 'The staff log is append-only';
END $$;
--> statement-breakpoint
CREATE TRIGGER case_log_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON case_log
  FOR EACH STATEMENT EXECUTE FUNCTION guard_case_log();
--> statement-breakpoint
INSERT INTO stock_reasons (outcome, text) VALUES
  ('reject', 'Please list the ingredients and any major allergens, then resubmit.'),
  ('reject', 'The permit is expired, unreadable or for something else. Please add a current one.'),
  ('reject', 'This can’t be offered here. The community rules list what is allowed.'),
  ('reject', 'Please take out health or medical claims, then resubmit.'),
  ('reject', 'Please reword this so that it suits every neighbor, then resubmit.'),
  ('remove', 'This food may be unsafe to eat.'),
  ('remove', 'This can’t be offered here. The community rules list what is allowed.'),
  ('remove', 'This is misleading, or appears to be a scam.'),
  ('remove', 'This is spam, or is not homegrown, home-baked or handmade.'),
  ('remove', 'This holds hateful, sexual or abusive content.'),
  ('warn', 'Stop contacting people who have said no. More of this will lead to a suspension.'),
  ('warn', 'Keep what you write civil. More of this will lead to a suspension.'),
  ('warn', 'Describe your goods, prices and pickups truthfully.'),
  ('warn', 'Report only what you believe breaks the community rules.'),
  ('suspend', 'You threatened or harassed another neighbor.'),
  ('suspend', 'You used a new account to get around a block or a suspension.'),
  ('suspend', 'Your account was used for scams or spam.'),
  ('suspend', 'You kept breaking the community rules after a warning.'),
  ('dismiss', 'A moderator looked and found nothing against the community rules.'),
  ('dismiss', 'This is a disagreement about a sale, which the app is not a party to.'),
  ('uphold', 'We looked again, and the decision follows the community rules.'),
  ('overturn', 'We looked again and got this wrong. We’re sorry for the trouble.');
