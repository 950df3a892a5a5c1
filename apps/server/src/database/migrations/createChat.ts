export const createChatSql = `
CREATE TYPE conversation_kind AS ENUM ('direct', 'group', 'project');

CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  kind conversation_kind NOT NULL,
  project_id uuid,
  name text,
  -- Sorted, so that a pair has one direct conversation.
  direct_user_ids uuid[],
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  UNIQUE (company_id, project_id),
  UNIQUE (company_id, direct_user_ids),
  FOREIGN KEY (company_id, project_id) REFERENCES projects (company_id, id)
);
CALL enable_tenancy('conversations');
CALL enable_sync('conversations', notifies_company => false);

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  conversation_id uuid NOT NULL,
  sender_id uuid NOT NULL,
  body text NOT NULL,
  attachment_id uuid,
  sequence_number integer NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  UNIQUE (company_id, conversation_id, sequence_number),
  FOREIGN KEY (company_id, conversation_id) REFERENCES conversations (company_id, id),
  FOREIGN KEY (company_id, sender_id) REFERENCES users (company_id, id),
  FOREIGN KEY (company_id, attachment_id) REFERENCES attachments (company_id, id)
);
CREATE INDEX ON messages (sender_id, conversation_id, sequence_number);
CALL enable_tenancy('messages');
CALL enable_sync('messages', notifies_company => false);

CREATE TABLE members (
  -- A user who rejoins gets the same id, so a change queued before that still names the right record.
  id uuid PRIMARY KEY GENERATED ALWAYS AS (
    -- The overlays set the version and the variant, without which IdSchema refuses the id in a cursor.
    overlay(overlay(
      encode(substr(sha256(uuid_send(conversation_id) || uuid_send(user_id)), 1, 16), 'hex')
      PLACING '8' FROM 13) PLACING '8' FROM 17)::uuid
  ) STORED,
  company_id uuid NOT NULL,
  conversation_id uuid NOT NULL,
  user_id uuid NOT NULL,
  muted boolean NOT NULL DEFAULT false,
  mute_updated_at timestamptz,
  last_read_message_id uuid,
  last_read_sequence_number integer NOT NULL DEFAULT 0,
  joined_sequence_number integer NOT NULL DEFAULT 0,
  joined_sync_version bigint NOT NULL DEFAULT current_setting('app.sync_version')::bigint,
  UNIQUE (company_id, id),
  UNIQUE (company_id, conversation_id, user_id),
  FOREIGN KEY (company_id, conversation_id) REFERENCES conversations (company_id, id),
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id),
  FOREIGN KEY (company_id, last_read_message_id) REFERENCES messages (company_id, id)
);
CREATE INDEX ON members (company_id, user_id);
CALL enable_tenancy('members');
CALL enable_sync('members', notifies_company => false);
`;
