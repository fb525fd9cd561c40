-- The web platform writes to these tables too, so the database keeps this rule.
CREATE TRIGGER keep_signed_note BEFORE UPDATE OR DELETE ON notes
FOR EACH ROW WHEN (OLD.status = 'signed') EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER keep_notes BEFORE TRUNCATE ON notes
FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER keep_addenda BEFORE UPDATE OR DELETE OR TRUNCATE ON addenda
FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
-- A phone that holds unsent words for a discarded draft sends it anew, under the same id.
CREATE FUNCTION release_note_id() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM claimed_ids WHERE id = OLD.id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER release_note_id AFTER DELETE ON notes
FOR EACH ROW EXECUTE FUNCTION release_note_id();
