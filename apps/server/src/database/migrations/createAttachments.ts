export const createAttachmentsSql = `
-- An upload in progress. It becomes the attachment with the same id.
CREATE TABLE uploads (
  id uuid NOT NULL,
  company_id uuid NOT NULL,
  uploader_id uuid NOT NULL,
  file_name text NOT NULL,
  size_bytes integer NOT NULL,
  offset_bytes integer NOT NULL DEFAULT 0,
  chunk_directory text NOT NULL,
  chunk_ids uuid[] NOT NULL DEFAULT '{}',
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, uploader_id) REFERENCES users (company_id, id)
);
CALL enable_tenancy('uploads');

CREATE TABLE attachments (
  id uuid NOT NULL,
  company_id uuid NOT NULL,
  uploader_id uuid NOT NULL,
  object_key text NOT NULL,
  mime text NOT NULL,
  size_bytes integer NOT NULL,
  file_name text NOT NULL,
  created_at timestamptz NOT NULL,
  -- Null while a record holds the attachment.
  expires_at timestamptz,
  -- True while its files are being deleted, when the id can be neither claimed nor uploaded again.
  is_expired boolean NOT NULL DEFAULT false,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, uploader_id) REFERENCES users (company_id, id)
);
CREATE INDEX ON attachments (expires_at) WHERE expires_at IS NOT NULL;
CALL enable_tenancy('attachments');

-- A released claim grants no access, but lets the same record claim the attachment again.
CREATE TABLE attachment_claims (
  company_id uuid NOT NULL,
  table_name text NOT NULL,
  record_id uuid NOT NULL,
  attachment_id uuid NOT NULL,
  is_released boolean NOT NULL DEFAULT false,
  PRIMARY KEY (company_id, record_id, table_name, attachment_id),
  FOREIGN KEY (company_id, attachment_id) REFERENCES attachments (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON attachment_claims (company_id, attachment_id);
CALL enable_tenancy('attachment_claims');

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
