export const createReportsSql = `
CREATE TYPE report_send_status AS ENUM ('queued', 'sent', 'failed');
CREATE TYPE report_failure_reason AS ENUM ('mail_unavailable', 'recipient_rejected', 'message_rejected', 'render_failed');

CREATE TABLE report_sends (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  project_id uuid NOT NULL,
  sender_id uuid NOT NULL,
  "from" date NOT NULL,
  "to" date NOT NULL,
  recipient text NOT NULL,
  language language_code NOT NULL,
  status report_send_status NOT NULL DEFAULT 'queued',
  failure_reason report_failure_reason,
  -- The PDF's key in the file store. Null until the PDF is rendered.
  object_key text,
  queued_at timestamptz NOT NULL,
  sent_at timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, project_id) REFERENCES projects (company_id, id),
  FOREIGN KEY (company_id, sender_id) REFERENCES users (company_id, id)
);
CREATE INDEX ON report_sends (company_id, created_at, id);
CREATE INDEX ON report_sends (company_id, project_id, created_at);
CALL enable_tenancy('report_sends');
CALL enable_sync('report_sends');
`;
