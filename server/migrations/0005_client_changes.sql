-- Names are folded for search in JavaScript alone, so a client written by plain
-- SQL is handed to a job.
CREATE FUNCTION queue_client_folding() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM graphile_worker.add_job('foldClient', json_build_object('clientId', NEW.id));
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER fold_new_client AFTER INSERT ON clients
FOR EACH ROW WHEN (NEW.search_text = '') EXECUTE FUNCTION queue_client_folding();
--> statement-breakpoint
CREATE TRIGGER fold_changed_client AFTER UPDATE ON clients
FOR EACH ROW WHEN (
  NEW.search_text = OLD.search_text
  AND (NEW.first_name, NEW.last_name, NEW.email, NEW.phone)
    IS DISTINCT FROM (OLD.first_name, OLD.last_name, OLD.email, OLD.phone)
) EXECUTE FUNCTION queue_client_folding();
