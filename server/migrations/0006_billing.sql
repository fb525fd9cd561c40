-- The web platform writes to these tables too, so the database keeps these rules.
CREATE TRIGGER keep_invoices BEFORE DELETE OR TRUNCATE ON invoices
FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER keep_issued_lines BEFORE UPDATE ON invoices
FOR EACH ROW WHEN (
  OLD.status <> 'draft'
  AND (OLD.lines, OLD.subtotal, OLD.tax, OLD.total) IS DISTINCT FROM (NEW.lines, NEW.subtotal, NEW.tax, NEW.total)
) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER keep_payments BEFORE DELETE OR TRUNCATE ON payments
FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
