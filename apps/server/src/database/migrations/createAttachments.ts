export const createAttachmentsSql = `
CREATE TABLE attachments (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  uploader_id uuid NOT NULL,
  object_key text NOT NULL,
  mime text NOT NULL,
  size_bytes integer NOT NULL,
  file_name text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, uploader_id) REFERENCES users (company_id, id)
);
CALL enable_tenancy('attachments');

CREATE TABLE asset_documents (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  asset_id uuid NOT NULL,
  attachment_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, asset_id) REFERENCES assets (company_id, id),
  FOREIGN KEY (company_id, attachment_id) REFERENCES attachments (company_id, id)
);
CALL enable_tenancy('asset_documents');
CALL enable_sync('asset_documents');
`;
