-- client_ties counts the reasons why a client is a member's own: being their
-- primary practitioner, and each visit that is not cancelled.
CREATE FUNCTION count_tie(member uuid, client uuid, change integer) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO client_ties (member_id, client_id, reasons) VALUES (member, client, change)
  ON CONFLICT (member_id, client_id) DO UPDATE SET reasons = client_ties.reasons + change;
  IF change < 0 THEN
    DELETE FROM client_ties WHERE member_id = member AND client_id = client AND reasons <= 0;
  END IF;
END $$;
--> statement-breakpoint
CREATE FUNCTION tie_by_visit() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.status <> 'cancelled' THEN
    PERFORM count_tie(NEW.member_id, NEW.client_id, 1);
  END IF;
  IF OLD.status <> 'cancelled' THEN
    PERFORM count_tie(OLD.member_id, OLD.client_id, -1);
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER tie_by_visit AFTER INSERT OR DELETE OR UPDATE OF member_id, client_id, status ON appointments
FOR EACH ROW EXECUTE FUNCTION tie_by_visit();
--> statement-breakpoint
CREATE FUNCTION tie_by_primary() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.primary_practitioner_id IS NOT NULL THEN
    PERFORM count_tie(NEW.primary_practitioner_id, NEW.id, 1);
  END IF;
  IF OLD.primary_practitioner_id IS NOT NULL THEN
    PERFORM count_tie(OLD.primary_practitioner_id, OLD.id, -1);
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER tie_by_primary AFTER INSERT OR UPDATE OF primary_practitioner_id ON clients
FOR EACH ROW EXECUTE FUNCTION tie_by_primary();
