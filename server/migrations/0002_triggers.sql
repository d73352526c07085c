CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is only ever added to', TG_TABLE_NAME;
END $$;
--> statement-breakpoint

CREATE TRIGGER audit_entries_append_only BEFORE UPDATE OR DELETE ON audit_entries
  FOR EACH ROW EXECUTE FUNCTION refuse_change();
--> statement-breakpoint

CREATE TRIGGER step_events_append_only BEFORE UPDATE OR DELETE ON step_events FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint

CREATE TRIGGER payments_append_only BEFORE UPDATE OR DELETE ON payments
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER unapplied_settlements_append_only BEFORE UPDATE OR DELETE ON unapplied_settlements
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint

CREATE TRIGGER ledger_entries_append_only BEFORE UPDATE OR DELETE ON ledger_entries
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE FUNCTION add_to_ledger_days() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO ledger_days AS kept (lab_id, date, entries, gross, commission, taxable, cgst, sgst, igst, net)
  SELECT lab_id, date, count(*), sum(gross), sum(commission), sum(taxable), sum(cgst), sum(sgst), sum(igst), sum(net)
  FROM added GROUP BY lab_id, date ORDER BY lab_id, date
  ON CONFLICT (lab_id, date) DO UPDATE SET
    entries = kept.entries + excluded.entries,
    gross = kept.gross + excluded.gross,
    commission = kept.commission + excluded.commission,
    taxable = kept.taxable + excluded.taxable,
    cgst = kept.cgst + excluded.cgst,
    sgst = kept.sgst + excluded.sgst,
    igst = kept.igst + excluded.igst,
    net = kept.net + excluded.net;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER ledger_entries_summed AFTER INSERT ON ledger_entries
  REFERENCING NEW TABLE AS added FOR EACH STATEMENT EXECUTE FUNCTION add_to_ledger_days();
--> statement-breakpoint
CREATE FUNCTION refuse_decided_disposal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'Disposal request % has been decided and cannot be changed', OLD.id;
END $$;
--> statement-breakpoint
CREATE TRIGGER disposal_decision_is_final BEFORE UPDATE OR DELETE ON disposal_requests
  FOR EACH ROW WHEN (OLD.status <> 'pending') EXECUTE FUNCTION refuse_decided_disposal();
--> statement-breakpoint
CREATE FUNCTION announce_disposal_again() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.announced := false;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER disposal_change_is_announced BEFORE UPDATE ON disposal_requests FOR EACH ROW
  WHEN ((OLD.lab_id, OLD.requester_name, OLD.item, OLD.quantity, OLD.unit, OLD.category, OLD.reason)
    IS DISTINCT FROM (NEW.lab_id, NEW.requester_name, NEW.item, NEW.quantity, NEW.unit, NEW.category, NEW.reason))
  EXECUTE FUNCTION announce_disposal_again();
--> statement-breakpoint

-- The default sample is too coarse to tell a common name from a rare one, which need different plans.
ALTER TABLE orders ALTER COLUMN search_text SET STATISTICS 1000;
